import { useMutation } from '@tanstack/react-query';
import { useOverlays } from '../context/OverlayContext';
import { useServices } from '../context/ServicesContext';
import { createEarlyStartMenu } from '../services/guidance/choices';
import { useBackgroundPermissionRequest } from './useLocationPermissions';

/** `startGuidance` takes the options of `guidance.start`. An organizer confirms a very early start. */
export function useStartGuidance() {
  const { guidance } = useServices();
  const { showMenu, showError } = useOverlays();
  const requestBackgroundPermission = useBackgroundPermissionRequest();
  const { mutate, isPending } = useMutation({
    async mutationFn(options) {
      await requestBackgroundPermission();
      await guidance.start(options);
    },
    onError: showError,
  });

  function startGuidance(options) {
    const earlyStartMenu = createEarlyStartMenu(options, mutate);
    if (earlyStartMenu) showMenu(earlyStartMenu);
    else mutate(options);
  }

  return { startGuidance, isStarting: isPending };
}
