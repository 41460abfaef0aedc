const ANONYMOUS_LABEL = Object.freeze({ label: 'Driver', anonymous: true, vehicle: null });

function createNamedLabel(subject) {
  if (!subject.name) return ANONYMOUS_LABEL;
  return { label: subject.name, anonymous: false, vehicle: subject.vehicle };
}

/** `{ label, anonymous, vehicle }` of the attendee `subject` as `viewer` sees it on the map. */
export function resolveLabel(viewer, subject) {
  const isVisible =
    subject.id === viewer.id ||
    subject.isOrganizer ||
    subject.isNameVisible ||
    subject.approvedViewerIds.includes(viewer.userId);
  return isVisible ? createNamedLabel(subject) : ANONYMOUS_LABEL;
}

/** Like `resolveLabel`, for the attendee list, in which the organizer sees every name. */
export function resolveListLabel(viewer, subject) {
  return viewer.isOrganizer ? createNamedLabel(subject) : resolveLabel(viewer, subject);
}
