import { STAR_VALUES } from '@cavalcade/core/schemas/road';
import { selectionAsync } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Icon from '../ui/Icon';
import Touchable from '../ui/Touchable';

export default function StarPicker({ roadName, value = 0, onChange }) {
  const { t } = useTranslation();

  function selectStars(stars) {
    selectionAsync();
    onChange(stars);
  }

  return (
    <View
      role="radiogroup"
      aria-label={t('discover.rating.label', { name: roadName })}
      style={styles.row}
    >
      {STAR_VALUES.map((stars) => (
        <Touchable
          key={stars}
          role="radio"
          label={t('discover.rating.stars', { count: stars })}
          aria-checked={stars === value}
          onPress={() => selectStars(stars)}
          style={styles.target}
        >
          <Icon name={stars <= value ? 'star' : 'star-outline'} size={36} color="star" />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center' },
  target: { width: 48, height: 48, alignItems: 'center', justifyContent: 'center' },
});
