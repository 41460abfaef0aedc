import { useTheme } from '../../context/ThemeContext';
import { fonts, radii, sizes, spacing } from '../../theme/tokens';

const MAX_DATE = '2199-12-31';

/** The browser's picker for the 'date' or 'time' (`mode`) of the local date-time `value`. */
export default function DateTimeInput({ mode, label, value, onChange }) {
  const { colors, isNight } = useTheme();
  const [date, time] = value.split('T');
  const isDate = mode === 'date';
  return (
    <input
      type={mode}
      aria-label={label}
      value={isDate ? date : time}
      max={isDate ? MAX_DATE : undefined}
      onChange={({ target }) =>
        onChange(isDate ? `${target.value}T${time}` : `${date}T${target.value}`)
      }
      style={{
        height: sizes.touchTarget,
        boxSizing: 'border-box',
        paddingInline: spacing.md,
        border: `1px solid ${colors.fieldBorder}`,
        borderRadius: radii.sm,
        background: colors.card,
        color: colors.text,
        colorScheme: isNight ? 'dark' : 'light',
        font: `16px ${fonts.medium}`,
      }}
    />
  );
}
