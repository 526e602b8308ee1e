/** One value for each input close. It is null during the indicator's warm-up. */
export type IndicatorValues = readonly (number | null)[];

export function getLatestValue(values: IndicatorValues): number {
  const value = values.at(-1) ?? null;
  if (value === null) {
    throw new RangeError(`values must extend past the warm-up, received length ${values.length}`);
  }
  return value;
}
