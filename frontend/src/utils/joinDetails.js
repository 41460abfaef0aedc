/** The truthy entries of `details` as one line, such as "18 mi · Coffee". */
export function joinDetails(details) {
  return details.filter(Boolean).join(' · ');
}
