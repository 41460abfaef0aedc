import { HybridAutoPlay } from '@iternio/react-native-auto-play';
import {
  convertSections,
  createDialogTemplate,
  createListTemplate,
  createTripSelector,
} from './menuTemplates';

/** Returns the function that opens, updates or closes the one menu over `mapTemplate`. */
export function createMenuPresenter(mapTemplate) {
  let openMenu = null;

  function showPreview(menu) {
    openMenu = { key: menu.key, template: null };
    const selector = createTripSelector(menu, () => {
      // The selector has begun a navigation session, but guidance may still fail to start.
      mapTemplate.stopNavigation();
      menu.startButton.onPress();
    });
    mapTemplate.showTripSelector(selector);
  }

  function pushTemplate(menu) {
    const createTemplate = menu.type === 'list' ? createListTemplate : createDialogTemplate;
    // The car's own back key pops a template without asking.
    const template = createTemplate(menu, () => {
      if (openMenu?.template !== template) return;
      openMenu = null;
      menu.onClose();
    });
    openMenu = { key: menu.key, template };
    return template.push();
  }

  function closeMenu() {
    const { template } = openMenu;
    openMenu = null;
    return template ? HybridAutoPlay.popToRootTemplate(false) : mapTemplate.hideTripSelector();
  }

  return async function presentMenu(menu) {
    if (menu && menu.key === openMenu?.key) {
      if (menu.type === 'list') {
        await openMenu.template.updateSections(convertSections(menu.sections));
      }
      return;
    }
    if (openMenu) await closeMenu();
    if (menu?.type === 'preview') showPreview(menu);
    else if (menu) await pushTemplate(menu);
  };
}
