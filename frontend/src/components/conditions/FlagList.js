import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnits } from '../../hooks/useUnits';
import Icon from '../ui/Icon';
import IconTile from '../ui/IconTile';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';
import { FLAG_ICONS, formatFlagDetail, formatRange } from './conditionsDisplay';
import FlagMap from './FlagMap';

/** `flags` as rows above their map. Pressing a row shows its stretch alone. */
export default function FlagList({ route, flags, timeZone }) {
  const { t } = useTranslation();
  const units = useUnits();
  const [selectedFlag, setSelectedFlag] = useState(null);

  return (
    <>
      <RowGroup>
        {flags.map((flag) => {
          const isSelected = flag === selectedFlag;
          return (
            <Row
              key={`${flag.kind}_${flag.startM}`}
              leading={<IconTile icon={FLAG_ICONS[flag.kind]} />}
              title={t(`conditions.flags.kinds.${flag.kind}`)}
              subtitle={`${formatRange(flag, units)} · ${formatFlagDetail(flag, units, timeZone)}`}
              trailing={isSelected && <Icon name="map-marker-radius" color="accent" />}
              aria-selected={isSelected}
              onPress={() => setSelectedFlag(isSelected ? null : flag)}
            />
          );
        })}
      </RowGroup>
      <FlagMap route={route} flags={flags} selectedFlag={selectedFlag} />
    </>
  );
}
