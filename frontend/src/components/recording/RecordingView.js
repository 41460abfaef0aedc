import { getBounds } from '@cavalcade/core/geometry/bounds';
import { decodePolyline } from '@cavalcade/core/geometry/polyline';
import { getElapsedDurationS } from '@cavalcade/core/schemas/recording';
import { formatDateWithYear, formatTime } from '@cavalcade/core/text/dateTime';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOverlays } from '../../context/OverlayContext';
import { useDeleteRecording } from '../../queries/recordings';
import DrivenRoads from '../discover/DrivenRoads';
import CoverHeader from '../layout/CoverHeader';
import Screen from '../layout/Screen';
import RouteMap from '../map/RouteMap';
import HeaderCover from '../route/HeaderCover';
import Button from '../ui/Button';
import Card from '../ui/Card';
import IconButton from '../ui/IconButton';
import Notice from '../ui/Notice';
import RecordingBadge from './RecordingBadge';
import RenameSheet from './RenameSheet';
import TripStats from './TripStats';

export default function RecordingView({ recording }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { askConfirmation, showMenu, showError } = useOverlays();
  const deletion = useDeleteRecording();
  const [isRenaming, setIsRenaming] = useState(false);
  const points = useMemo(() => decodePolyline(recording.track), [recording.track]);
  const { startedAt, endedAt, timeZone } = recording;

  async function confirmDelete() {
    const isConfirmed = await askConfirmation({
      title: t('recording.deleteTitle'),
      message: t('recording.deleteMessage'),
      confirmLabel: t('delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    await deletion.mutateAsync(recording).catch(showError);
  }

  function openMenu() {
    const items = [
      { icon: 'pencil-outline', label: t('recording.rename'), onPress: () => setIsRenaming(true) },
      {
        icon: 'trash-can-outline',
        label: t('recording.delete'),
        isDestructive: true,
        onPress: confirmDelete,
      },
    ];
    showMenu({ title: recording.title, items });
  }

  const timeRange = `${formatTime(startedAt, timeZone)} – ${formatTime(endedAt, timeZone)}`;
  const header = (
    <CoverHeader
      title={recording.title}
      subtitle={`${formatDateWithYear(startedAt, timeZone)}\n${timeRange}`}
      badge={<RecordingBadge recording={recording} />}
      cover={<HeaderCover geometry={recording.coverGeometry} />}
      actions={
        <IconButton icon="dots-horizontal" variant="onBrand" label={t('more')} onPress={openMenu} />
      }
    />
  );
  const footer = !recording.isUnsent && (
    <Button
      label={t('recording.saveAsRoute')}
      icon="map-marker-path"
      onPress={() => navigation.navigate('Import', { recordingId: recording.id })}
    />
  );
  const markers = [
    {
      id: 'start',
      kind: 'icon',
      icon: 'play',
      ...points[0],
    },
    {
      id: 'end',
      kind: 'icon',
      icon: 'flag-checkered',
      ...points.at(-1),
    },
  ];

  return (
    <Screen coverHeader={header} footer={footer}>
      <TripStats {...recording} elapsedDurationS={getElapsedDurationS(recording)} />
      {recording.isUnsent && <Notice icon="cloud-upload-outline" message={t('sync.queued')} />}
      {recording.isSimulated && (
        <Notice
          tone="neutral"
          icon="information-outline"
          message={t('recording.simulatedMessage')}
        />
      )}
      <Card isPadded={false} style={styles.map}>
        <RouteMap
          accessibilityLabel={t('recording.mapLabel')}
          isInteractive={false}
          lines={[{ id: 'track', points }]}
          markers={markers}
          camera={{ bounds: getBounds(points), durationMs: 0 }}
        />
      </Card>
      <DrivenRoads geometry={recording.coverGeometry} />
      {isRenaming && <RenameSheet recording={recording} onClose={() => setIsRenaming(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { height: 320 },
});
