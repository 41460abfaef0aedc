import { STRIP_HOUR_COUNT } from '@cavalcade/core/conditions/forecast';
import { getTimeZone } from '@cavalcade/core/drive/schedule';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWeather } from '../../queries/conditions';
import Card from '../ui/Card';
import Row from '../ui/Row';
import Skeleton from '../ui/Skeleton';
import Touchable from '../ui/Touchable';
import { getDefaultDepartureMs } from './departure';
import HourStrip from './HourStrip';

const SKELETON_HEIGHTS = [96];

/** The first hours of the weather along `route`. In every state it opens the Conditions screen. */
export default function WeatherSummary({ route, drive }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const driveId = drive?.id;
  const query = useWeather({ route, driveId, departureMs: getDefaultDepartureMs(drive) });
  const label = t('conditions.weather.open');
  const openConditions = () => navigation.navigate('Conditions', { routeId: route.id, driveId });

  if (query.isPending) {
    return (
      <Touchable label={label} aria-busy onPress={openConditions}>
        <Skeleton heights={SKELETON_HEIGHTS} />
      </Touchable>
    );
  }
  const status = query.data?.status ?? 'failed';
  if (status !== 'ready') {
    const reason = t(`conditions.forecast.${status}.title`);
    return (
      <Card isPadded={false}>
        <Row
          icon="cloud-question-outline"
          title={label}
          subtitle={reason}
          onPress={openConditions}
        />
      </Card>
    );
  }
  return (
    <Card isPadded={false} label={label} onPress={openConditions}>
      <HourStrip
        hours={query.data.hours.slice(0, STRIP_HOUR_COUNT)}
        timeZone={drive?.timeZone ?? getTimeZone(route.stops[0])}
      />
    </Card>
  );
}
