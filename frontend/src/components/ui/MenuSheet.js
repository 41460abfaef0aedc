import Icon from './Icon';
import Row from './Row';
import RowGroup from './RowGroup';
import SheetFrame from './SheetFrame';

/** Each of `items` is `{ label, subtitle, icon, isSelected, isDestructive, onPress }`, or false. */
export default function MenuSheet({ title, items, onClose }) {
  function selectItem(item) {
    onClose();
    item.onPress();
  }

  return (
    <SheetFrame title={title} onClose={onClose}>
      <RowGroup>
        {items.filter(Boolean).map((item, index) => (
          <Row
            key={index}
            icon={item.icon}
            title={item.label}
            subtitle={item.subtitle}
            isDestructive={item.isDestructive}
            aria-selected={item.isSelected}
            trailing={item.isSelected ? <Icon name="check" color="positive" /> : null}
            onPress={() => selectItem(item)}
          />
        ))}
      </RowGroup>
    </SheetFrame>
  );
}
