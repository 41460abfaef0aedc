import Button from '@cavalcade/frontend/src/components/ui/Button';
import IconButton from '@cavalcade/frontend/src/components/ui/IconButton';
import { sizes, spacing } from '@cavalcade/frontend/src/theme/tokens';
import { StyleSheet, View } from 'react-native';
import AlertCard from './AlertCard';
import MenuScreen from './MenuScreen';
import PreviewCard from './PreviewCard';
import TripCards from './TripCards';

/** An 800 x 480 screen in points. */
export const SCREEN_SIZE = { width: 600, height: 360 };
const CARD_WIDTH = 200;
const BUTTON_INSET = sizes.touchTarget + spacing.sm;

function renderBarButton({ icon, label, onPress }) {
  if (icon) return <IconButton key={label} icon={icon} label={label} onPress={onPress} />;
  return <Button key={label} isCompact variant="secondary" label={label} onPress={onPress} />;
}

/** The app's own map under an imitation of the templates that a head unit would make of `view`. */
export default function HeadUnitScreen({ view: { controls, trip, menu, alert }, renderMap }) {
  const isPreview = menu?.type === 'preview';
  const insets = {
    top: menu ? 0 : BUTTON_INSET,
    right: controls.mapButtons.length > 0 ? BUTTON_INSET : 0,
    bottom: 0,
    left: trip || isPreview ? CARD_WIDTH + spacing.sm : 0,
  };
  return (
    <View testID="head-unit" style={styles.screen}>
      {renderMap({ ...SCREEN_SIZE, insets, initialColorScheme: 'light' })}
      <View style={styles.cards}>
        {isPreview && <PreviewCard preview={menu} />}
        {trip && <TripCards trip={trip} hasEstimate={!alert} />}
        {alert && <AlertCard key={alert.key} alert={alert} />}
      </View>
      {!menu && <View style={styles.barButtons}>{controls.barButtons.map(renderBarButton)}</View>}
      <View style={styles.mapButtons}>
        {controls.mapButtons.map((button) => (
          <IconButton key={button.label} variant="highlight" {...button} />
        ))}
      </View>
      {menu && !isPreview && <MenuScreen menu={menu} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { ...SCREEN_SIZE, overflow: 'hidden' },
  cards: { flex: 1, width: CARD_WIDTH, margin: spacing.sm, justifyContent: 'space-between' },
  barButtons: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    flexDirection: 'row',
    gap: spacing.sm,
  },
  mapButtons: { position: 'absolute', right: spacing.sm, bottom: spacing.sm, gap: spacing.sm },
});
