/** The routing options of `source` (a request, draft or route), with absent ones off. */
export function getRouteOptions(source) {
  return {
    allowUnpaved: source.allowUnpaved ?? false,
    avoidMotorways: source.avoidMotorways ?? false,
    avoidTolls: source.avoidTolls ?? false,
    avoidFerries: source.avoidFerries ?? false,
  };
}
