import { DAY_PALETTE, NIGHT_PALETTE } from '@cavalcade/core/map/palette';
import { useTheme } from '../../context/ThemeContext';

export function useMapPalette() {
  return useTheme().isNight ? NIGHT_PALETTE : DAY_PALETTE;
}
