import { clampNumber, compareNumbers, roundHalfAwayFromZero } from '@/lib/arithmetic';
import { getItem } from '@/lib/collections';
import { estimateTextWidth } from '@/lib/i18n/estimateTextWidth';
import type { ChartGeometry } from './geometry';

const TARGET_LABEL_SPACING = 110;
const MIN_LABEL_GAP = 6;
const MAX_FRACTION_DIGITS = 3;

interface DateLabel {
  text: string;
  left: number;
  width: number;
}

/** Returns the fewest fraction digits that show every tick exactly. */
export function getTickFractionDigits(ticks: ChartGeometry['ticks']): number {
  for (let digitCount = 0; digitCount < MAX_FRACTION_DIGITS; digitCount += 1) {
    const isExact = ticks.every(
      ({ value }) => compareNumbers(value, roundHalfAwayFromZero(value, digitCount)) === 0,
    );
    if (isExact) return digitCount;
  }
  return MAX_FRACTION_DIGITS;
}

/** Spreads as many labels along the x axis as fit without overlapping or leaving the plot. */
export function computeDateLabels(
  { xPositions, width: plotWidth }: Pick<ChartGeometry, 'xPositions' | 'width'>,
  fontSize: number,
  getText: (index: number) => string,
): DateLabel[] {
  const lastIndex = xPositions.length - 1;
  function createLabel(index: number): DateLabel {
    const text = getText(index);
    const width = estimateTextWidth(text, fontSize);
    return {
      text,
      width,
      left: clampNumber(getItem(xPositions, index) - width / 2, 0, plotWidth - width),
    };
  }

  const maxCount = Math.min(Math.ceil(plotWidth / TARGET_LABEL_SPACING) + 1, xPositions.length);
  for (let labelCount = maxCount; labelCount >= 2; labelCount -= 1) {
    const labels = Array.from({ length: labelCount }, (_, labelIndex) =>
      createLabel(Math.round((labelIndex * lastIndex) / (labelCount - 1))),
    );
    if (!hasOverlap(labels)) return labels;
  }
  return lastIndex < 0 ? [] : [createLabel(lastIndex)];
}

function hasOverlap(labels: readonly DateLabel[]): boolean {
  return labels.some((label, index) => {
    const nextLabel = labels[index + 1];
    return nextLabel !== undefined && label.left + label.width + MIN_LABEL_GAP > nextLabel.left;
  });
}
