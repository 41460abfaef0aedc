import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import RoadArtwork from '../account/RoadArtwork';
import CoverHeader from '../layout/CoverHeader';
import Screen from '../layout/Screen';
import TierTable from './TierTable';

// Below this height the table would push the plans out of view, so they come first.
const SHORT_WINDOW_HEIGHT = 760;

export default function PaywallFrame({ feature, footer, children }) {
  const { t } = useTranslation();
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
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
      {isShortWindow && children}
      <TierTable highlightedFeature={feature} />
      {!isShortWindow && children}
    </Screen>
  );
}
