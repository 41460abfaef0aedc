import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { formatDriveStart } from '../../utils/driveDisplay';
import CoverHeader from '../layout/CoverHeader';
import HeaderCover from '../route/HeaderCover';
import Badge from '../ui/Badge';
import WrapRow from '../ui/WrapRow';

/** The cover of a drive. It gains its numbered stops once the whole `route` has loaded. */
export default function DriveHeader({ drive, route, subtitle, actions }) {
  const { t } = useTranslation();
  return (
    <CoverHeader
      title={drive.title}
      subtitle={subtitle}
      actions={actions}
      badge={
        <WrapRow style={styles.badges}>
          {drive.status === 'live' && <Badge label={t('drives.badges.live')} icon="access-point" />}
          <Badge
            label={formatDriveStart(drive)}
            tone={drive.status === 'planned' ? 'highlight' : 'onBrand'}
          />
        </WrapRow>
      }
      cover={<HeaderCover geometry={drive.route.coverGeometry} stops={route?.stops} />}
    />
  );
}

const styles = StyleSheet.create({
  badges: { maxWidth: '62%', rowGap: spacing.xs },
});
