import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { dayColors, nightColors } from '../theme/tokens';

const DAY_THEME = { isNight: false, colors: dayColors };
const NIGHT_THEME = { isNight: true, colors: nightColors };

const ThemeContext = createContext(DAY_THEME);

/** Follows the system's appearance unless `isNight` is given. */
export function ThemeProvider({ isNight, children }) {
  const isSystemNight = useColorScheme() === 'dark';
  const theme = (isNight ?? isSystemNight) ? NIGHT_THEME : DAY_THEME;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme() {
  return useContext(ThemeContext);
}
