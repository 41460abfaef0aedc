import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import MapFrame from './MapFrame';
import MapUnavailable from './MapUnavailable';
import NativeMap from './native/NativeMap';
import { useMapLayout } from './useMapLayout';

/** The platform's map with `lines`, `markers` and `camera`. docs/maps.md lists the props. */
export default function RouteMap({
  padding,
  style,
  accessibilityLabel,
  testID = 'route-map',
  ...mapProps
}) {
  const { t } = useTranslation();
  const [layout, handleLayout] = useMapLayout(padding);
  // Google Maps ends the process when it starts without a key.
  const isKeyMissing = Platform.OS === 'android' && !Constants.expoConfig.extra.hasAndroidMapKey;
  return (
    <MapFrame
      testID={testID}
      accessibilityLabel={accessibilityLabel}
      padding={layout.padding}
      hasProviderLogo={!isKeyMissing}
      style={style}
      onLayout={handleLayout}
    >
      {isKeyMissing ? (
        <MapUnavailable message={t('map.missingKey')} padding={layout.padding} />
      ) : (
        <NativeMap {...mapProps} layout={layout} />
      )}
    </MapFrame>
  );
}
