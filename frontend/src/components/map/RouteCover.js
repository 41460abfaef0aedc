import { COVER_PALETTE } from '@cavalcade/core/map/palette';
import { StyleSheet, View } from 'react-native';
import CoverPicture from './svg/CoverPicture';
import { useLayoutSize } from './useLayoutSize';
import { useStableValue } from './useStableValue';

/** The route `geometry` in yellow over its roads in blue. Without tiles it shows the line alone. */
export default function RouteCover({ geometry, stops, align, padding, style }) {
  const [size, handleLayout] = useLayoutSize();
  const cover = useStableValue({ geometry, stops, align, padding, ...size });
  return (
    <View testID="route-cover" style={[styles.cover, style]} onLayout={handleLayout}>
      {Boolean(size && geometry) && <CoverPicture cover={cover} />}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { overflow: 'hidden', backgroundColor: COVER_PALETTE.land },
});
