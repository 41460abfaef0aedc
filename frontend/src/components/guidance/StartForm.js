import { canMakeLive, isDriveActive } from '@cavalcade/core/drive/lifecycle';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useLocationPermissions } from '../../hooks/useLocationPermissions';
import { useStartGuidance } from '../../hooks/useStartGuidance';
import { selectPreferences } from '../../store/preferences';
import { selectIsSignedIn } from '../../store/session';
import { formatRouteTotals } from '../../utils/driveDisplay';
import CoverHeader from '../layout/CoverHeader';
import Screen from '../layout/Screen';
import PackNotice from '../offline/PackNotice';
import HeaderCover from '../route/HeaderCover';
import Button from '../ui/Button';
import Notice from '../ui/Notice';
import RowGroup from '../ui/RowGroup';
import Section from '../ui/Section';
import SwitchRow from '../ui/SwitchRow';
import EntryPicker from './EntryPicker';
import LocationGate from './LocationGate';

const HEADER_HEIGHT = 220;

/** The last screen before guidance on `route`. `drive` is null for a solo run. */
export default function StartForm({ route, drive }) {
  const { t } = useTranslation();
  const { units, isSharingByDefault } = useSelector(selectPreferences);
  const canRecord = useSelector(selectIsSignedIn);
  const permissions = useLocationPermissions();
  const { startGuidance, isStarting } = useStartGuidance();
  const [entry, setEntry] = useState({ type: 'start' });
  const [isSharing, setIsSharing] = useState(isSharingByDefault);
  const [isRecording, setIsRecording] = useState(true);

  const canShare = drive !== null && isDriveActive(drive);
  const isTooEarly =
    drive?.status === 'planned' &&
    !canMakeLive(drive, { isOrganizer: drive.isOrganizer, nowMs: Date.now() });
  const header = (
    <CoverHeader
      height={HEADER_HEIGHT}
      title={drive?.title ?? route.title}
      subtitle={formatRouteTotals(route, units)}
      cover={<HeaderCover geometry={route.coverGeometry} />}
    />
  );
  const footer = permissions.data?.foreground === 'granted' && (
    <Button
      label={t('guidance.start.action')}
      icon="navigation"
      isLoading={isStarting}
      onPress={() => startGuidance({ route, drive, entry, isSharing, isRecording })}
    />
  );

  return (
    <Screen coverHeader={header} footer={footer}>
      <LocationGate query={permissions}>
        <PackNotice route={route} />
        {isTooEarly && (
          <Notice
            icon="clock-outline"
            title={t('guidance.start.soloTitle')}
            message={t('guidance.start.soloMessage')}
          />
        )}
        {(canShare || canRecord) && (
          <Section title={t('guidance.start.options')}>
            <RowGroup>
              {canShare && (
                <SwitchRow
                  icon="access-point"
                  title={t('guidance.start.sharing')}
                  subtitle={t('guidance.start.sharingDetail')}
                  value={isSharing}
                  onChange={setIsSharing}
                />
              )}
              {canRecord && (
                <SwitchRow
                  icon="record-circle-outline"
                  title={t('guidance.start.recording')}
                  subtitle={t('guidance.start.recordingDetail')}
                  value={isRecording}
                  onChange={setIsRecording}
                />
              )}
            </RowGroup>
          </Section>
        )}
        <EntryPicker
          route={route}
          drive={canShare ? drive : null}
          entry={entry}
          onChange={setEntry}
        />
      </LocationGate>
    </Screen>
  );
}
