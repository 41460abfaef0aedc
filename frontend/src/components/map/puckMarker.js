/** The marker of the user's own position: an arrow, or a dot without `headingDeg`. */
export function createPuckMarker({ lat, lon, headingDeg = null, isEstimated }) {
  return { id: 'puck', kind: 'puck', lat, lon, headingDeg, opacity: isEstimated ? 0.6 : 1 };
}
