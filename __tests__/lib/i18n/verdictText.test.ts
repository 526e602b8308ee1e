import { createLocale } from '@/lib/i18n/createLocale';
import { describeVerdict } from '@/lib/i18n/verdictText';
import { computeGrade } from '@/lib/verdict/grade';

test.each([
  [[1, 1, 1, 0], false, 'Stocks were strong. Yields helped.'],
  [[1, 1, 1, -2], true, 'Stocks were strong and leadership was narrow. Yields weighed.'],
  [[1, 0, -1, 1], false, 'Stocks were mixed. Yields were neutral.'],
  [[0, 0, 1, 0], true, 'Stocks were mixed and leadership was narrow. Yields helped.'],
  [[-2, -1, 1, 0], false, 'Stocks were weak. Yields helped.'],
  [
    [-2, -1, 1, 1],
    true,
    'Stocks were weak and leadership was narrow. Only falling yields lifted the grade.',
  ],
  [[null, -1, 0, 0], false, 'Stocks were weak. Yields were neutral.'],
  [[2, 1, null, null], false, 'Stocks were strong. Yield readings were unavailable.'],
  [
    [null, null, 1, 0],
    false,
    'Stock readings were unavailable, so this grade came from yields alone. Yields helped.',
  ],
])(
  'trend, momentum, 10Y and 2Y scores %j with narrow %s read "%s"',
  ([trend, momentum, ten, two], isNarrow, expectedText) => {
    const scores = { trend, ten, two, momentum };

    expect(describeVerdict(createLocale('en'), computeGrade(scores), { scores, isNarrow })).toBe(
      expectedText,
    );
  },
);
