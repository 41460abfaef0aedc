import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useServices } from '../../context/ServicesContext';
import { useShortcut } from '../../hooks/useShortcut';
import { selectPlanner } from '../../store/planner';
import { spacing } from '../../theme/tokens';
import IconButton from '../ui/IconButton';

export default function PlannerMapButtons({ mapInsets, onLocate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { planner } = useServices();
  const { draft, history } = useSelector(selectPlanner);
  useShortcut('z', planner.undoLastEdit);
  return (
    <View
      style={[
        styles.column,
        { right: mapInsets.right + spacing.lg, bottom: mapInsets.bottom + spacing.xxl },
      ]}
    >
      {history.length > 0 && (
        <IconButton icon="undo" label={t('undo')} onPress={planner.undoLastEdit} />
      )}
      {draft && (
        <IconButton
          icon="video-3d"
          label={t('planner.preview')}
          onPress={() => navigation.navigate('Preview3d', {})}
        />
      )}
      <IconButton icon="crosshairs-gps" label={t('planner.locate')} onPress={onLocate} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { position: 'absolute', gap: spacing.sm },
});
