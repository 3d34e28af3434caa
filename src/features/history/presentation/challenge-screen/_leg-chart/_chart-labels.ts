import { estimateTextWidth } from '@/core/theme/text-width';
import { spacing } from '@/core/theme/tokens';

export const LABEL_FONT_SIZE = 11;

interface LabelCandidate {
  readonly text: string;
  /** The centre of the labelled bar. */
  readonly barX: number;
}

export interface ChartLabel extends LabelCandidate {
  readonly left: number;
  readonly right: number;
  readonly rowIndex: number;
}

export function estimateLabelWidth(text: string): number {
  return estimateTextWidth(text, LABEL_FONT_SIZE);
}

function hasOverlap(first: ChartLabel, second: ChartLabel): boolean {
  return (
    first.rowIndex === second.rowIndex &&
    first.left < second.right + spacing.sm &&
    second.left < first.right + spacing.sm
  );
}

/**
 * Positions `candidates`, in priority order, within `width` and in the first
 * row without an overlap. A candidate that overlaps in every row is omitted.
 */
export function positionLabels(
  candidates: readonly LabelCandidate[],
  width: number,
  rowCount: number
): ChartLabel[] {
  const labels: ChartLabel[] = [];
  for (const candidate of candidates) {
    const labelWidth = estimateLabelWidth(candidate.text);
    const left = Math.max(
      0,
      Math.min(candidate.barX - labelWidth / 2, width - labelWidth)
    );
    const positions = Array.from({ length: rowCount }, (_, rowIndex) => ({
      ...candidate,
      left,
      right: left + labelWidth,
      rowIndex,
    }));
    const freePosition = positions.find(
      (position) => !labels.some((label) => hasOverlap(label, position))
    );
    if (freePosition) labels.push(freePosition);
  }
  return labels;
}
