import { Platform } from 'react-native';
import { dayColors, nightColors } from '../../theme/tokens';
import { createGlyph } from './images';

const MAX_TRAILING_BUTTON_COUNT = 2;
// Android Auto draws its own button behind the glyph.
const MAP_BUTTON_COLORS = Platform.select({
  ios: {
    color: { lightColor: dayColors.onHighlightSurface, darkColor: nightColors.onHighlightSurface },
    backgroundColor: {
      lightColor: dayColors.highlightSurface,
      darkColor: nightColors.highlightSurface,
    },
  },
});
// Only an empty array clears CarPlay's buttons, and Android Auto throws on one.
const NO_MAP_BUTTONS = Platform.select({ ios: [], android: undefined });

function convertBarButton({ icon, label, onPress }) {
  if (icon) return { type: 'image', image: createGlyph(icon), onPress };
  return { type: 'text', title: label, onPress };
}

function convertMapButton({ icon, onPress }) {
  return { type: 'custom', image: createGlyph(icon, MAP_BUTTON_COLORS), onPress };
}

export async function presentControls(mapTemplate, { barButtons, mapButtons }) {
  const buttons = barButtons.map(convertBarButton);
  await mapTemplate.setHeaderActions({
    android: buttons,
    ios: {
      leadingNavigationBarButtons: buttons.slice(0, -MAX_TRAILING_BUTTON_COUNT),
      trailingNavigationBarButtons: buttons.slice(-MAX_TRAILING_BUTTON_COUNT),
    },
  });
  await mapTemplate.setMapButtons(
    mapButtons.length > 0 ? mapButtons.map(convertMapButton) : NO_MAP_BUTTONS,
  );
}
