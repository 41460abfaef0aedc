import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { setIconFont } from '@iternio/react-native-auto-play';
import { Platform } from 'react-native';
import { nightColors } from '../../theme/tokens';

// The names under which the expo-font plugin in app.config.js bundles the icon font.
const ICON_FONT_NAME = Platform.select({
  ios: 'MaterialCommunityIcons',
  android: 'material_community_icons',
});
// CarPlay's glyphs are black by day and white by night. Android Auto's templates are always dark.
const DEFAULT_COLOR = Platform.select({ android: nightColors.text });

export function registerIconFont() {
  setIconFont(ICON_FONT_NAME, MaterialCommunityIcons.glyphMap);
}

export function createGlyph(name, colors) {
  return { type: 'glyph', name, color: DEFAULT_COLOR, ...colors };
}
