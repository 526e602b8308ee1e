import * as fc from 'fast-check';
import { computeChartGeometry } from '@/lib/charts/geometry';
import { assertProperty } from '../../support/properties';

const createSpec = (values, options) => ({ primary: { values }, overlays: [], ...options });

const valueArbitrary = fc.option(fc.double({ min: -1e9, max: 1e9, noNaN: true }));
const valuesArbitrary = fc.oneof(
  fc.array(valueArbitrary, { maxLength: 300, size: 'max' }),
  fc.array(valueArbitrary, { maxLength: 2 }),
  fc.tuple(fc.nat(300), valueArbitrary).map(([count, value]) => Array(count).fill(value)),
);
const widthArbitrary = fc.oneof(fc.constant(0), fc.double({ min: -50, max: 2000, noNaN: true }));

test('property: no path or position holds a non-finite number', () => {
  assertProperty(valuesArbitrary, widthArbitrary, fc.boolean(), (values, width, hasExtras) => {
    const extras = { overlays: [{ values }], histogram: values, band: [30, 70], markerIndex: 0 };
    const geometry = computeChartGeometry(createSpec(values, hasExtras ? extras : {}), width, 100);
    const text = JSON.stringify(geometry, (_, value) =>
      typeof value === 'number' ? String(value) : value,
    );

    expect(text).not.toMatch(/NaN|Infinity|undefined/);
  });
});

test('property: the value axis has at least two labels', () => {
  assertProperty(valuesArbitrary, fc.integer({ min: 100, max: 340 }), (values, height) => {
    expect(
      computeChartGeometry(createSpec(values), 280, height).ticks.length,
    ).toBeGreaterThanOrEqual(2);
  });
});

test('property: value labels are more than a line of text apart', () => {
  assertProperty(
    fc.nat(1000),
    fc.nat(1000),
    fc.integer({ min: 116, max: 340 }),
    (first, second, height) => {
      const { ticks } = computeChartGeometry(createSpec([first, second]), 280, height);

      expect(ticks[0].y - ticks[1].y).toBeGreaterThan(14);
    },
  );
});

test('a line is made of straight segments that span the padded plot', () => {
  expect(computeChartGeometry(createSpec([0, 10, 5]), 114, 114).primaryPath).toBe(
    'M7,107L57,7L107,57',
  );
});

test('a line starts after its warm-up', () => {
  expect(computeChartGeometry(createSpec([null, 0, 10]), 114, 114).primaryPath).toBe(
    'M57,107L107,7',
  );
});

test('a constant series is a horizontal line at mid-height', () => {
  expect(computeChartGeometry(createSpec([5, 5]), 114, 114).primaryPath).toBe('M7,57L107,57');
});

test('a histogram is one path for each sign', () => {
  const { histogram } = computeChartGeometry(
    createSpec([0, 0, 0], { histogram: [1, -1, 1] }),
    114,
    114,
  );

  expect(histogram).toMatchObject({ positivePath: 'M7,57V7M107,57V7', negativePath: 'M57,57V107' });
});
