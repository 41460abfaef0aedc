import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { usePagePadding } from '../../hooks/usePagePadding';
import { useSharing } from '../../hooks/useSharing';
import { selectGroupView, selectIsInGroup } from '../../store/live';
import { spacing } from '../../theme/tokens';
import ScreenFrame from '../layout/ScreenFrame';
import Placeholder from '../ui/Placeholder';
import Text from '../ui/Text';
import CarRow from './CarRow';
import GroupActions from './GroupActions';
import GroupHeader from './GroupHeader';
import GroupNotices from './GroupNotices';
import GroupStrip from './GroupStrip';
import { useCarMenu } from './useCarMenu';

/** The cars of a live drive in road order, followed by those who have left. */
export default function LiveGroup({ driveId }) {
  const { t } = useTranslation();
  const pagePadding = usePagePadding();
  const getMenuHandler = useCarMenu(driveId);
  const { cars, leftParticipants } = useSelector(selectGroupView);
  const { isSharing, toggleSharing } = useSharing();
  const canStartSharing = useSelector(selectIsInGroup) && !isSharing;
  const rows = [...cars, ...leftParticipants];

  function renderRow({ item, index }) {
    const isLast = index === rows.length - 1;
    return (
      <CarRow car={item} isFirst={index === 0} isLast={isLast} onPress={getMenuHandler(item)} />
    );
  }

  const listHeader = (
    <View style={styles.listHeader}>
      {cars.length > 1 && <GroupStrip cars={cars} />}
      <GroupNotices />
    </View>
  );
  const listFooter = cars.some((car) => !car.isSelf) ? (
    <Text variant="caption" color="textSecondary" align="center">
      {t('group.footnote')}
    </Text>
  ) : (
    <Placeholder
      icon="car-multiple"
      title={t('group.states.emptyTitle')}
      message={t('group.states.emptyMessage')}
      action={
        canStartSharing && {
          label: t('group.sharing.label'),
          icon: 'access-point',
          variant: 'highlight',
          onPress: toggleSharing,
        }
      }
    />
  );

  return (
    <ScreenFrame header={<GroupHeader driveId={driveId} cars={cars} />} footer={<GroupActions />}>
      <FlatList
        data={rows}
        keyExtractor={(row) => row.participantId}
        renderItem={renderRow}
        windowSize={5}
        ListHeaderComponent={listHeader}
        ListFooterComponent={listFooter}
        ListFooterComponentStyle={styles.listFooter}
        contentContainerStyle={[styles.content, pagePadding]}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: spacing.lg },
  listHeader: { gap: spacing.md, marginBottom: spacing.md },
  listFooter: { marginTop: spacing.md },
});
