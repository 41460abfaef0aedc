import { useTranslation } from 'react-i18next';
import RoadArtwork from '../account/RoadArtwork';
import CoverHeader from '../layout/CoverHeader';
import Screen from '../layout/Screen';
import TierTable from './TierTable';

export default function PaywallFrame({ feature, footer, children }) {
  const { t } = useTranslation();
  const subtitle = t([`billing.reasons.${feature}`, 'billing.tagline']);
  return (
    <Screen
      coverHeader={
        <CoverHeader
          isClose
          height={160}
          cover={<RoadArtwork layout="header" />}
          title={t('billing.name')}
          subtitle={subtitle}
        />
      }
      footer={footer}
    >
      <TierTable highlightedFeature={feature} />
      {children}
    </Screen>
  );
}
