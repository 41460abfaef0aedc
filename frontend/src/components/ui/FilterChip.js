import { useOverlays } from '../../context/OverlayContext';
import Chip from './Chip';

/** A chip that shows `value` and offers `values` in a menu. The value 'any' filters nothing. */
export default function FilterChip({ title, value, values, icons, getLabel, onChange }) {
  const { showMenu } = useOverlays();
  const items = values.map((option) => ({
    label: getLabel(option),
    icon: icons?.[option],
    isSelected: option === value,
    onPress: () => onChange(option),
  }));
  return (
    <Chip
      hasMenu
      label={getLabel(value)}
      isSelected={value !== 'any'}
      onPress={() => showMenu({ title, items })}
    />
  );
}
