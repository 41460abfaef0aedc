import { MapTemplate, useSafeAreaInsets } from '@iternio/react-native-auto-play';
import { dayColors } from '../../theme/tokens';
import { createAlertPresenter } from './alertPresenter';
import { presentControls } from './controlPresenter';
import { createMenuPresenter } from './menuPresenter';
import { createTripPresenter } from './tripPresenter';

/** The adapter that turns the views of `startCarDisplay` into CarPlay and Android Auto templates. */
export function createAutoPlayHeadUnit({ renderMap, onColorSchemeChange, onInterrupt }) {
  const presentedJson = {};
  let latestView = null;
  let isClosed = false;

  function MapSurface({ window: { width, height }, colorScheme }) {
    const insets = useSafeAreaInsets();
    return renderMap({ width, height, insets, initialColorScheme: colorScheme });
  }

  const mapTemplate = new MapTemplate({
    component: MapSurface,
    defaultGuidanceBackgroundColor: dayColors.brand,
    onAppearanceDidChange: onColorSchemeChange,
    onStopNavigation() {
      if (!isClosed) onInterrupt();
    },
  });
  // In this order, because an alert appears only once the menu has left the map.
  const presenters = {
    trip: createTripPresenter(mapTemplate),
    controls: (controls) => presentControls(mapTemplate, controls),
    menu: createMenuPresenter(mapTemplate),
    alert: createAlertPresenter(mapTemplate),
  };

  // Any call fails when the cable is pulled during it, and guidance on the phone must go on.
  function logFailure(error) {
    if (!isClosed) console.warn(`The head unit refused an update: ${error.message}`);
  }

  async function presentPart(name) {
    const json = JSON.stringify(latestView[name]);
    if (isClosed || json === presentedJson[name]) return;
    await presenters[name](latestView[name]);
    presentedJson[name] = json;
  }

  async function presentChanges() {
    for (const name of Object.keys(presenters)) await presentPart(name).catch(logFailure);
  }

  // Template operations are asynchronous and must not overlap.
  let lastUpdate = mapTemplate.setRootTemplate().catch(logFailure);
  return {
    showView(view) {
      latestView = view;
      lastUpdate = lastUpdate.then(presentChanges);
    },
    close() {
      isClosed = true;
    },
  };
}
