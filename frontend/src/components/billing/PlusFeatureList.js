import { useTranslation } from 'react-i18next';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';

const PLUS_FEATURES = [
  { name: 'offline', icon: 'tray-arrow-down' },
  { name: 'conditions', icon: 'weather-fog' },
  { name: 'popularTimes', icon: 'clock-outline' },
  { name: 'aiPlans', icon: 'text-box-edit-outline' },
  { name: 'previews', icon: 'video-3d' },
];

export default function PlusFeatureList() {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {PLUS_FEATURES.map(({ name, icon }) => (
        <Row
          key={name}
          icon={icon}
          title={t(`billing.features.${name}`)}
          subtitle={t(`billing.benefits.${name}`)}
        />
      ))}
    </RowGroup>
  );
}
