/** How long a group usually stays at a stop, by its purpose. */
export const USUAL_DWELL_S = {
  coffee: 1800,
  food: 3600,
  fuel: 900,
  photo: 900,
  rest: 900,
  regroup: 600,
};
