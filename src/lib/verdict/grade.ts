import { GAUGES } from '@/constants/instruments';
import { GRADE_MINIMUMS, GRADES, MIN_AVAILABLE_GAUGE_COUNT, type Grade } from '@/constants/rules';
import { compareNumbers, computeSum } from '@/lib/arithmetic';
import type { GaugeScores } from '@/lib/gauges/computeGauges';

export interface ScoreTotal {
  availableCount: number;
  total: number;
  /** `total` scaled to four gauges. It is never rounded. */
  scaledTotal: number;
}

/** Returns null when too few gauges are available for a verdict. */
export function computeScoreTotal(scores: GaugeScores): ScoreTotal | null {
  const availableScores = Object.values(scores).filter((score) => score !== null);
  const availableCount = availableScores.length;
  if (availableCount < MIN_AVAILABLE_GAUGE_COUNT) return null;
  const total = computeSum(availableScores);
  return { availableCount, total, scaledTotal: (total * GAUGES.length) / availableCount };
}

export function classifyGrade(scaledTotal: number): Grade {
  return (
    GRADES.findLast((grade) => compareNumbers(scaledTotal, GRADE_MINIMUMS[grade]) >= 0) ?? 'Storm'
  );
}

export function computeGrade(scores: GaugeScores): Grade | null {
  const scoreTotal = computeScoreTotal(scores);
  return scoreTotal ? classifyGrade(scoreTotal.scaledTotal) : null;
}
