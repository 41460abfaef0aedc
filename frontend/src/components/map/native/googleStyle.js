function createColorRule(featureType, elementType, color) {
  return { featureType, elementType, stylers: [{ color }] };
}

function createHidingRule(featureType, elementType) {
  return { featureType, elementType, stylers: [{ visibility: 'off' }] };
}

/** Google Maps style rules that match the web and offline maps in `palette`. */
export function createGoogleStyle(palette) {
  return [
    createColorRule('all', 'geometry', palette.land),
    createColorRule('all', 'labels.text.fill', palette.label),
    createColorRule('all', 'labels.text.stroke', palette.labelHalo),
    createColorRule('poi.park', 'geometry', palette.woods),
    createColorRule('landscape.natural.landcover', 'geometry', palette.woods),
    createColorRule('water', 'geometry', palette.water),
    createColorRule('road', 'geometry.fill', palette.majorRoad),
    createColorRule('road', 'geometry.stroke', palette.roadCasing),
    createColorRule('road.local', 'geometry.fill', palette.minorRoad),
    createColorRule('road.highway.controlled_access', 'geometry.fill', palette.motorway),
    createHidingRule('poi.business', 'labels'),
    createHidingRule('transit', 'all'),
  ];
}
