import { isPlanRouted, removeStop, returnToStart } from '@cavalcade/core/route/editing';
import { isRoundTrip } from '@cavalcade/core/route/roundTrip';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useOverlays } from '../../context/OverlayContext';
import { useServices } from '../../context/ServicesContext';
import { usePackDownload } from '../../hooks/usePackDownload';
import { usePlanEditor } from '../../hooks/usePlanEditor';
import { useShortcut } from '../../hooks/useShortcut';
import { selectPlanner } from '../../store/planner';
import Button from '../ui/Button';
import ButtonRow from '../ui/ButtonRow';
import IconButton from '../ui/IconButton';
import RoadOptionsSheet from './RoadOptionsSheet';
import SaveRouteSheet from './SaveRouteSheet';

export default function PlannerFooter() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showMenu, showToast } = useOverlays();
  const { planner } = useServices();
  const { reverseRoute } = usePlanEditor();
  const downloadPack = usePackDownload();
  const { plan, isUnsaved, savedRoute } = useSelector(selectPlanner);
  /** 'options', 'save', 'saveAndDownload' or null. */
  const [openSheet, setOpenSheet] = useState(null);
  const isRouted = isPlanRouted(plan);
  const closeSheet = () => setOpenSheet(null);

  function startSaving() {
    if (!isRouted) return;
    if (isUnsaved) setOpenSheet('save');
    else navigation.goBack();
  }

  function startDownload() {
    if (isUnsaved) setOpenSheet('saveAndDownload');
    else downloadPack({ id: savedRoute.id, title: plan.title });
  }

  // A new drive's form has no params while it waits for the route that is planned for it.
  function showNewRoute(routeId) {
    const previousScreen = navigation.getState().routes.at(-2);
    const isForNewDrive = previousScreen?.name === 'DriveForm' && !previousScreen.params;
    if (isForNewDrive) navigation.popTo('DriveForm', { routeId });
    else navigation.replace('RouteDetail', { routeId });
  }

  function finishSaving({ routeId, title, isNew, isQueued }) {
    closeSheet();
    if (isNew) showNewRoute(routeId);
    else navigation.goBack();
    planner.setIsUnsaved(false);
    showToast(t(isQueued ? 'sync.queued' : 'planner.save.done'));
    if (openSheet === 'saveAndDownload') downloadPack({ id: routeId, title });
  }

  function openDiscover() {
    // Discover adds its roads to the unsaved plan.
    planner.setIsUnsaved(true);
    navigation.popTo('Home', { screen: 'Discover' });
  }

  function openMenu() {
    const hasLegs = plan.stops.length > 1;
    const clearStops = (current) => ({ ...current, stops: [], legs: [] });
    const removeFinish = (current) => removeStop(current, current.stops.at(-1).id);
    showMenu({
      title: t('planner.menu.title'),
      items: [
        {
          icon: 'tune-variant',
          label: t('planner.menu.options'),
          onPress: () => setOpenSheet('options'),
        },
        hasLegs &&
          !isRoundTrip(plan) && {
            icon: 'arrow-u-left-top',
            label: t('planner.menu.returnToStart'),
            onPress: () => planner.editPlan(returnToStart),
          },
        isRoundTrip(plan) && {
          icon: 'arrow-right',
          label: t('planner.menu.oneWay'),
          onPress: () => planner.editPlan(removeFinish),
        },
        hasLegs && {
          icon: 'swap-vertical',
          label: t('planner.menu.reverse'),
          onPress: reverseRoute,
        },
        { icon: 'compass-outline', label: t('planner.menu.discover'), onPress: openDiscover },
        isRouted && {
          icon: 'weather-partly-cloudy',
          label: t('planner.menu.conditions'),
          onPress: () => navigation.navigate('Conditions', {}),
        },
        isRouted && {
          icon: 'download-outline',
          label: t('planner.menu.download'),
          onPress: startDownload,
        },
        plan.stops.length > 0 && {
          icon: 'eraser',
          label: t('planner.menu.clear'),
          isDestructive: true,
          onPress: () => planner.editPlan(clearStops),
        },
      ],
    });
  }

  useShortcut('s', startSaving);

  return (
    <>
      <ButtonRow
        trailing={
          <IconButton
            variant="square"
            icon="dots-horizontal"
            label={t('more')}
            onPress={openMenu}
          />
        }
      >
        <Button label={t('planner.save.title')} isDisabled={!isRouted} onPress={startSaving} />
      </ButtonRow>
      {openSheet === 'options' && <RoadOptionsSheet onClose={closeSheet} />}
      {openSheet?.startsWith('save') && (
        <SaveRouteSheet onSaved={finishSaving} onClose={closeSheet} />
      )}
    </>
  );
}
