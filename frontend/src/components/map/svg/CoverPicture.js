import { COVER_LAYERS } from '@cavalcade/core/map/baseLayers';
import { layOutCover, PIN_CIRCLE, PIN_TEXT } from '@cavalcade/core/map/coverLayout';
import { COVER_PALETTE } from '@cavalcade/core/map/palette';
import { buildBasePaths } from '@cavalcade/core/map/svgPaths';
import { memo, useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Text as SvgText } from 'react-native-svg';
import { useTileLoader } from '../../../queries/tiles';
import { fonts, spacing } from '../../../theme/tokens';
import SvgPaths from './SvgPaths';
import { useTiles } from './useTiles';

const CREDIT_TEXT = {
  fill: COVER_PALETTE.label,
  fontFamily: fonts.medium,
  fontSize: 7,
  textAnchor: 'end',
};

function CoverPicture({ cover }) {
  const { t } = useTranslation();
  const { width, height } = cover;
  const { canvas, routePaths, pins, isThumbnail } = useMemo(() => layOutCover(cover), [cover]);
  // Deferred, so that the roads of several cards do not hold up scrolling.
  const tiles = useDeferredValue(useTiles(canvas, useTileLoader()));
  const basePaths = useMemo(() => buildBasePaths(COVER_LAYERS, tiles, canvas), [tiles, canvas]);

  return (
    <Svg aria-hidden width={width} height={height} style={styles.picture}>
      <SvgPaths paths={basePaths} />
      <SvgPaths paths={routePaths} />
      {pins.map(({ label, x, y }) => (
        <G key={label}>
          <Circle cx={x} cy={y} {...PIN_CIRCLE} />
          <SvgText x={x} y={y} fontFamily={fonts.bold} {...PIN_TEXT}>
            {label}
          </SvgText>
        </G>
      ))}
      {basePaths.length > 0 && !isThumbnail && (
        <SvgText x={width - spacing.xl} y={height - spacing.xs} {...CREDIT_TEXT}>
          {t('map.credit')}
        </SvgText>
      )}
    </Svg>
  );
}

export default memo(CoverPicture);

const styles = StyleSheet.create({
  picture: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
