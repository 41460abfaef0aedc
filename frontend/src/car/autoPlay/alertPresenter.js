import { createGlyph } from './images';

function convertTexts({ title, detail }) {
  return { title: { text: title }, subtitle: detail ? { text: detail } : undefined };
}

/** Returns the function that shows, updates or dismisses the one alert of `mapTemplate`. */
export function createAlertPresenter(mapTemplate) {
  let alertCount = 0;
  let shownAlert = null;

  function showAlert(alert) {
    const { key, action } = alert;
    const id = ++alertCount;
    shownAlert = { id, key };
    mapTemplate.showAlert({
      id,
      ...convertTexts(alert),
      image: createGlyph(alert.icon),
      // Android Auto presses the primary action when the alert times out, so it must decide nothing.
      primaryAction: { title: alert.dismissLabel, onPress: alert.onDismiss },
      secondaryAction: action && { title: action.label, onPress: action.onPress },
      durationMs: alert.durationMs,
      // The view holds only the most urgent alert, and equal priorities replace each other.
      priority: 'medium',
      onDidDismiss(reason) {
        // An alert that made way for another has not been seen to its end, and returns later.
        if (shownAlert?.id !== id || reason === 'system') return;
        shownAlert = null;
        alert.onDismiss();
      },
    });
  }

  return function presentAlert(alert) {
    if (alert && alert.key === shownAlert?.key) {
      const { title, subtitle } = convertTexts(alert);
      mapTemplate.updateAlert(shownAlert.id, title, subtitle);
    } else if (alert) {
      showAlert(alert);
    } else if (shownAlert) {
      const { id } = shownAlert;
      shownAlert = null;
      mapTemplate.dismissAlert(id);
    }
  };
}
