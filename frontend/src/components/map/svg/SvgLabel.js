import { G, Text as SvgText } from 'react-native-svg';
import { fonts } from '../../../theme/tokens';
import { useMapPalette } from '../useMapPalette';

const HALO_WIDTH = 3;
const BASELINE_OFFSET_EM = 0.35;

export default function SvgLabel({ text, fontSize, x, y, angleDeg }) {
  const palette = useMapPalette();
  const textProps = {
    y: fontSize * BASELINE_OFFSET_EM,
    fontFamily: fonts.semiBold,
    fontSize,
    textAnchor: 'middle',
  };
  return (
    <G transform={`translate(${x.toFixed(1)} ${y.toFixed(1)}) rotate(${angleDeg.toFixed(1)})`}>
      <SvgText
        {...textProps}
        fill={palette.labelHalo}
        stroke={palette.labelHalo}
        strokeWidth={HALO_WIDTH}
        strokeLinejoin="round"
      >
        {text}
      </SvgText>
      <SvgText {...textProps} testID={`map-label-${text}`} fill={palette.label}>
        {text}
      </SvgText>
    </G>
  );
}
