import { COVER_PALETTE } from '@cavalcade/core/map/palette';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { hashText } from '../../utils/hashText';
import AutocrossScene from './cover/AutocrossScene';
import { SCENE_HEIGHT, SCENE_WIDTH } from './cover/coverStyles';
import FlagScene from './cover/FlagScene';
import MeetScene from './cover/MeetScene';
import Ridges from './cover/Ridges';
import ShowScene from './cover/ShowScene';

const SCENES = { meet: MeetScene, show: ShowScene, autocross: AutocrossScene, other: FlagScene };

/**
 * The picture of an event, which fills its parent and leaves the left half for a title. Equal titles
 * get equal pictures. `insetRight` moves the scene away from the edge of a wide window.
 */
function EventCover({ kind, title, insetRight = 0 }) {
  const Scene = SCENES[kind];
  const seed = hashText(title);
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.cover]}>
      <Ridges seed={seed} />
      <View style={[styles.scene, { right: insetRight }]}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`}
          preserveAspectRatio="xMaxYMax meet"
        >
          <Scene seed={seed} />
        </Svg>
      </View>
    </View>
  );
}

export default memo(EventCover);

const styles = StyleSheet.create({
  cover: { backgroundColor: COVER_PALETTE.land },
  scene: { position: 'absolute', top: 0, bottom: 0, width: '44%', maxWidth: 240 },
});
