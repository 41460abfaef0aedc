import { useKeepAwake } from 'expo-keep-awake';
import { useSelector } from 'react-redux';
import { OverlayProvider } from '../../context/OverlayContext';
import { ThemeProvider } from '../../context/ThemeContext';
import { selectIsAfterSunset } from '../../store/guidance';

/** Keeps the screen awake. From sunset, `children` and their dialogs take the night colors. */
export default function DrivingMode({ children }) {
  const isAfterSunset = useSelector(selectIsAfterSunset);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <ThemeProvider isNight={isAfterSunset ? true : undefined}>
      <OverlayProvider>{children}</OverlayProvider>
    </ThemeProvider>
  );
}
