import { STAR_VALUES } from '@cavalcade/core/schemas/road';
import { StyleSheet, View } from 'react-native';
import Icon from '../ui/Icon';

function getStarIcon(position, rating) {
  const roundedRating = Math.round(rating * 2) / 2;
  if (position <= roundedRating) return 'star';
  return position - roundedRating === 0.5 ? 'star-half-full' : 'star-outline';
}

/** `rating` out of five, to the nearest half star. `label` is what a screen reader says. */
export default function Stars({ rating, label }) {
  return (
    <View accessible role="img" aria-label={label} style={styles.row}>
      {STAR_VALUES.map((position) => (
        <Icon key={position} name={getStarIcon(position, rating)} size={17} color="star" />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
