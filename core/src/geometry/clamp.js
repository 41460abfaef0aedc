/** Limits `value` to the range from `minimum` to `maximum`. */
export function clampValue(value, minimum, maximum) {
  return Math.min(maximum, Math.max(minimum, value));
}
