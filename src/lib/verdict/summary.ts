import { GRADES, type Grade } from '@/constants/rules';
import { compareNumbers, computeMean, computeSum } from '@/lib/arithmetic';
import type { GaugeScores } from '@/lib/gauges/computeGauges';

type StockStrength = 'strong' | 'mixed' | 'weak';

/** Identifies the two sentences of the banner. */
interface VerdictSummary {
  stocks: StockStrength | `${StockStrength}Narrow` | 'unavailable';
  yields: 'onlySupport' | 'positive' | 'neutral' | 'negative' | 'unavailable';
}

/** Says which side drove `grade`, because falling yields can mask weak stocks. */
export function summarizeVerdict(
  grade: Grade,
  scores: GaugeScores,
  isNarrow: boolean,
): VerdictSummary {
  const strength = classifyStocks(scores);
  const masksWeakStocks = strength === 'weak' && GRADES.indexOf(grade) >= GRADES.indexOf('Cloudy');
  return {
    stocks: strength !== 'unavailable' && isNarrow ? `${strength}Narrow` : strength,
    yields: masksWeakStocks ? 'onlySupport' : classifyYields(scores),
  };
}

function classifyStocks({ trend, momentum }: GaugeScores): StockStrength | 'unavailable' {
  const stockScores = [trend, momentum].filter((score) => score !== null);
  if (stockScores.length === 0) return 'unavailable';
  const meanScore = computeMean(stockScores);
  if (compareNumbers(meanScore, 1) >= 0) return 'strong';
  if (compareNumbers(meanScore, -1) <= 0) return 'weak';
  return 'mixed';
}

function classifyYields({ ten, two }: GaugeScores): VerdictSummary['yields'] {
  const yieldScores = [ten, two].filter((score) => score !== null);
  if (yieldScores.length === 0) return 'unavailable';
  const total = computeSum(yieldScores);
  if (total === 0) return 'neutral';
  return total > 0 ? 'positive' : 'negative';
}
