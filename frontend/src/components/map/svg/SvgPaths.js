import { memo } from 'react';
import { Path } from 'react-native-svg';

function SvgPaths({ paths }) {
  return paths.map(({ id, attributes }) => (
    <Path key={id} testID={`map-layer-${id}`} {...attributes} />
  ));
}

export default memo(SvgPaths);
