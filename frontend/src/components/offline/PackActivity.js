import { StyleSheet, View } from 'react-native';
import { usePackActions } from '../../hooks/usePackActions';
import { getPackStatus } from '../../store/packs';
import { spacing } from '../../theme/tokens';
import Button from '../ui/Button';
import Divider from '../ui/Divider';
import Text from '../ui/Text';
import DownloadProgress from './DownloadProgress';
import { usePackDetail } from './usePackDetail';

/** The foot of the card of a `pack` that is not ready: what is happening, and what to do. */
export default function PackActivity({ pack }) {
  const { getMainAction } = usePackActions();
  const detail = usePackDetail(pack);
  return (
    <>
      <Divider />
      <View style={styles.row}>
        <View style={styles.detail}>
          {getPackStatus(pack) === 'downloading' && <DownloadProgress />}
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        </View>
        <Button isCompact variant="secondary" {...getMainAction(pack)} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  detail: { flex: 1, gap: spacing.xs },
});
