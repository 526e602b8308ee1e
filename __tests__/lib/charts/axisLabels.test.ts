import * as fc from 'fast-check';
import { computeDateLabels, getTickFractionDigits } from '@/lib/charts/axisLabels';
import { computeChartGeometry } from '@/lib/charts/geometry';
import { assertProperty } from '../../support/properties';

const createGeometry = (barCount, width) =>
  computeChartGeometry({ primary: { values: Array(barCount).fill(1) }, overlays: [] }, width, 100);

test('date labels are spread evenly from the first session to the last', () => {
  const labels = computeDateLabels(createGeometry(64, 280), 11, String);

  expect(labels.map((label) => label.text)).toEqual(['0', '21', '42', '63']);
});

test('property: date labels stay inside the plot and never overlap', () => {
  assertProperty(
    fc.integer({ min: 1, max: 253 }),
    fc.integer({ min: 200, max: 950 }),
    fc.integer({ min: 3, max: 16 }),
    (barCount, width, textLength) => {
      const labels = computeDateLabels(createGeometry(barCount, width), 14, () =>
        '0'.repeat(textLength),
      );
      const edges = [
        0,
        ...labels.flatMap((label) => [label.left, label.left + label.width]),
        width,
      ].map(Math.round);

      expect(edges).toEqual([...edges].sort((left, right) => left - right));
    },
  );
});

test.each([
  [[750, 760], 0],
  [[4.2, 4.3], 1],
  [[4.2, 4.25], 2],
])('ticks %j need %d fraction digits', (values, expectedCount) => {
  expect(getTickFractionDigits(values.map((value) => ({ value })))).toBe(expectedCount);
});
