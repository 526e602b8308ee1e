import { RANGE_BAR_COUNTS, type ChartRange } from '@/constants/rules';

export function sliceToRange<Item>(items: readonly Item[], range: ChartRange): Item[] {
  return items.slice(-RANGE_BAR_COUNTS[range]);
}
