/** The offsets of consecutive ranges with the lengths `counts`, followed by their total. */
export function accumulateCounts(counts) {
  const offsets = new Uint32Array(counts.length + 1);
  for (let index = 0; index < counts.length; index++) {
    offsets[index + 1] = offsets[index] + counts[index];
  }
  return offsets;
}
