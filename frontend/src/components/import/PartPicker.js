import { formatDistance } from '@cavalcade/core/text/format';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../context/OverlayContext';
import { useUnits } from '../../hooks/useUnits';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';

/** The choice among the days or tracks of one file. */
export default function PartPicker({ parts, partIndex, onSelect }) {
  const { t } = useTranslation();
  const { showMenu } = useOverlays();
  const units = useUnits();

  function getLabel(index) {
    if (parts[index].isWholeTrip) return t('imports.parts.wholeTrip');
    const number = parts[0].isWholeTrip ? index : index + 1;
    return parts[index].name || t('imports.parts.unnamed', { number });
  }

  function openMenu() {
    const items = parts.map((part, index) => ({
      label: getLabel(index),
      subtitle: formatDistance(part.distanceM, units),
      isSelected: index === partIndex,
      onPress: () => index !== partIndex && onSelect(index),
    }));
    showMenu({ title: t('imports.parts.title'), items });
  }

  return (
    <RowGroup>
      <Row
        icon="layers-outline"
        title={getLabel(partIndex)}
        subtitle={t('imports.parts.count', { count: parts.length })}
        trailing={<Icon name="chevron-down" color="textSecondary" />}
        onPress={openMenu}
      />
    </RowGroup>
  );
}
