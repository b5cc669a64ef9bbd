/** The linearly interpolated percentile of `values`; `fraction` is 0 to 1. */
export function getPercentile(
  values: readonly number[],
  fraction: number,
): number {
  const sortedValues = [...values].sort((first, second) => first - second);
  const rank = fraction * (sortedValues.length - 1);
  const lower = sortedValues[Math.floor(rank)];
  const upper = sortedValues[Math.ceil(rank)];
  if (lower === undefined || upper === undefined) {
    throw new RangeError(
      `No percentile for fraction=${fraction} of ${values.length} values`,
    );
  }
  return lower + (upper - lower) * (rank - Math.floor(rank));
}
