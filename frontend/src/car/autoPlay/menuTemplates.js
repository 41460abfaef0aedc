import { ListTemplate, MessageTemplate } from '@iternio/react-native-auto-play';
import i18n from '../../i18n/i18n';
import { createGlyph } from './images';
import { createRouteChoice } from './trips';

function convertItem({ icon, label, subtitle, onPress }) {
  return {
    type: onPress ? 'default' : 'text',
    title: { text: label },
    detailedText: subtitle ? { text: subtitle } : undefined,
    image: createGlyph(icon),
    onPress,
  };
}

export function convertSections(sections) {
  return sections.map(({ title, items }) => ({
    type: 'default',
    title,
    items: items.map(convertItem),
  }));
}

export function createListTemplate({ title, sections, onClose }, onPopped) {
  const backButton = { type: 'back', onPress: onClose };
  return new ListTemplate({
    title: { text: title },
    sections: convertSections(sections),
    headerActions: { android: { startHeaderAction: backButton }, ios: { backButton } },
    onPopped,
  });
}

export function createDialogTemplate({ message, buttons }, onPopped) {
  const actions = buttons.map(({ label, isDestructive, onPress }) => ({
    type: 'text',
    title: label,
    style: isDestructive ? 'destructive' : 'normal',
    onPress,
  }));
  return new MessageTemplate({
    message: { text: message },
    actions: { android: actions, ios: actions },
    onPopped,
  });
}

/** The options of `showTripSelector` for the menu `preview`. */
export function createTripSelector(preview, onTripStarted) {
  return {
    trips: [{ id: preview.key, routeChoices: [createRouteChoice(preview.key, preview)] }],
    textConfig: {
      startButtonTitle: preview.startButton.label,
      additionalRoutesButtonTitle: i18n.t('car.trips.routes'),
      overviewButtonTitle: i18n.t('car.trips.overview'),
      travelEstimatesTitle: i18n.t('car.trips.arrival'),
    },
    // There is only one trip to select.
    onTripSelected() {},
    onTripStarted,
    onBackPressed: preview.onClose,
  };
}
