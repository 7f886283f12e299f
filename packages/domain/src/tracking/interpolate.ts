/** Index of the last of `sortedValues` that is at most `value`, or 0 if there is none. */
export function findFloorIndex(sortedValues: number[], value: number): number {
  let low = 0;
  let high = sortedValues.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (sortedValues[middle]! <= value) low = middle;
    else high = middle - 1;
  }
  return low;
}

export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

/** Position of `value` between `from` (0) and `to` (1), clamped. An empty range gives 1. */
export function getFraction(from: number, to: number, value: number): number {
  return to > from ? clamp((value - from) / (to - from), 0, 1) : 1;
}

export function interpolate(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

/** Value at `x` of the piecewise linear function through (`xs`, `ys`), constant beyond its ends. */
export function interpolateSeries(xs: number[], ys: number[], x: number): number {
  const index = findFloorIndex(xs, x);
  const nextIndex = Math.min(index + 1, xs.length - 1);
  return interpolate(ys[index]!, ys[nextIndex]!, getFraction(xs[index]!, xs[nextIndex]!, x));
}
