import { createBaseLayers } from '@cavalcade/core/map/baseLayers';
import { createMovingCanvas, getCanvasTransform } from '@cavalcade/core/map/canvas';
import { listLabelCandidates, placeLabels } from '@cavalcade/core/map/labels';
import { getLineStyle } from '@cavalcade/core/map/lineStyles';
import { buildBasePaths } from '@cavalcade/core/map/svgPaths';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G } from 'react-native-svg';
import { useMapPalette } from '../useMapPalette';
import { useStableValue } from '../useStableValue';
import SvgLabel from './SvgLabel';
import SvgLine from './SvgLine';
import SvgPaths from './SvgPaths';
import { OVERSCAN_PX } from './useGlideStyle';
import { useTiles } from './useTiles';

function renderLabel(label) {
  return <SvgLabel key={label.text} {...label} />;
}

/** Tiles, lines and names. Paths are built once for each canvas; a camera move changes their transform. */
export default function SvgScene({ viewport, lines, obstacles, loadTile }) {
  const palette = useMapPalette();
  const canvas = useStableValue(createMovingCanvas(viewport));
  const tiles = useTiles(canvas, loadTile);
  const basePaths = useMemo(
    () => buildBasePaths(createBaseLayers(palette), tiles, canvas),
    [palette, tiles, canvas],
  );
  const labelCandidates = useMemo(() => listLabelCandidates(tiles, canvas), [tiles, canvas]);

  const labels = placeLabels(labelCandidates, viewport, obstacles);
  const transform = getCanvasTransform(canvas, viewport);
  const getOrder = (line) => getLineStyle(line, palette).order;
  const orderedLines = [...lines].sort((left, right) => getOrder(left) - getOrder(right));
  const width = viewport.width + 2 * OVERSCAN_PX;
  const height = viewport.height + 2 * OVERSCAN_PX;

  return (
    <Svg
      width={width}
      height={height}
      viewBox={`${-OVERSCAN_PX} ${-OVERSCAN_PX} ${width} ${height}`}
      style={styles.scene}
    >
      <G transform={transform}>
        <SvgPaths paths={basePaths} />
      </G>
      {labels.filter(({ isRoadName }) => isRoadName).map(renderLabel)}
      <G transform={transform}>
        {orderedLines.map(({ id, points, kind, color }) => (
          <SvgLine key={id} id={id} points={points} kind={kind} color={color} canvas={canvas} />
        ))}
      </G>
      {labels.filter(({ isRoadName }) => !isRoadName).map(renderLabel)}
    </Svg>
  );
}

const styles = StyleSheet.create({
  scene: { position: 'absolute', top: -OVERSCAN_PX, left: -OVERSCAN_PX },
});
