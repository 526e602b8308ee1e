import * as fc from 'fast-check';
import { GAUGES } from '@/constants/instruments';
import { GRADES } from '@/constants/rules';
import { classifyGrade, computeGrade } from '@/lib/verdict/grade';
import { assertProperty } from '../../support/properties';

test.each([
  [3, 'Clear'],
  [2.99, 'Fair'],
  [1, 'Fair'],
  [0.99, 'Cloudy'],
  [-1, 'Cloudy'],
  [-1.01, 'Rain'],
  [-3, 'Rain'],
  [-3.01, 'Storm'],
])('a scaled total of %d is %s', (scaledTotal, expectedGrade) => {
  expect(classifyGrade(scaledTotal)).toBe(expectedGrade);
});

test('the total of two gauges is doubled', () => {
  expect(computeGrade({ trend: 1, ten: null, two: null, momentum: 1 })).toBe('Clear');
});

test('the scaled total is not rounded', () => {
  expect(computeGrade({ trend: 2, ten: null, two: 0, momentum: 0 })).toBe('Fair');
});

test('three unavailable gauges give no grade', () => {
  expect(computeGrade({ trend: 2, ten: null, two: null, momentum: null })).toBeNull();
});

test('property: raising a score never lowers the grade', () => {
  const score = fc.integer({ min: -2, max: 1 });
  const scoresArbitrary = fc.record({ trend: score, ten: score, two: score, momentum: score });

  assertProperty(scoresArbitrary, fc.constantFrom(...GAUGES), (scores, gauge) => {
    const raisedGrade = computeGrade({ ...scores, [gauge]: scores[gauge] + 1 });

    expect(GRADES.indexOf(raisedGrade)).toBeGreaterThanOrEqual(
      GRADES.indexOf(computeGrade(scores)),
    );
  });
});
