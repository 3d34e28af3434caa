import { formatJapanTime } from '@/core/format/dates';

export function buildFileName(
  content: string,
  extension: string,
  now: number
): string {
  return `hitoeki-${content}-${formatJapanTime(now, 'yyyy-MM-dd-HHmm')}.${extension}`;
}
