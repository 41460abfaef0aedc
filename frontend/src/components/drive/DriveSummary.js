import { getDirectionsUrl, getMeetingPoint } from '@cavalcade/core/drive/meetingPlace';
import { getDistanceM } from '@cavalcade/core/geometry/distance';
import { formatDistance } from '@cavalcade/core/text/format';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useOverlays } from '../../context/OverlayContext';
import { useCurrentLocation } from '../../hooks/useCurrentLocation';
import { useUnits } from '../../hooks/useUnits';
import { formatAttendanceCounts } from '../../utils/driveDisplay';
import RouteStats from '../route/RouteStats';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';
import DriveAvatars from './DriveAvatars';

/** The route's key figures, the meeting place and the attendance. `children` are further rows. */
export default function DriveSummary({ drive, onOpenAttendees, children }) {
  const { t } = useTranslation();
  const units = useUnits();
  const { showError } = useOverlays();
  const { location } = useCurrentLocation();
  const [goingText, maybeText] = formatAttendanceCounts(drive);

  function describeMeetingPlace() {
    if (!location) return t('drives.meetingPlace');
    const offsetM = getDistanceM(location, getMeetingPoint(drive));
    return t('drives.detail.meetingDistance', { distance: formatDistance(offsetM, units) });
  }

  return (
    <>
      <RouteStats route={drive.route} />
      <RowGroup>
        <Row
          role="link"
          icon="map-marker-outline"
          title={drive.meetPlace}
          subtitle={describeMeetingPlace()}
          accessibilityHint={t('drives.detail.directions')}
          trailing={<Icon name="directions" color="textSecondary" />}
          onPress={() => Linking.openURL(getDirectionsUrl(getMeetingPoint(drive))).catch(showError)}
        />
        <Row
          icon="account-group-outline"
          title={goingText}
          subtitle={maybeText}
          trailing={<DriveAvatars drive={drive} />}
          onPress={onOpenAttendees}
        />
        {children}
      </RowGroup>
    </>
  );
}
