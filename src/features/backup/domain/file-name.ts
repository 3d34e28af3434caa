import { formatJapanDateTime } from '@/core/time/japan-time';

export function buildFileName(
  content: string,
  extension: string,
  now: number
): string {
  const dateTime = formatJapanDateTime(now)
    .replace(' ', '-')
    .replaceAll(':', '');
  return `hitoeki-${content}-${dateTime}.${extension}`;
}
