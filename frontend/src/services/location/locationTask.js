import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

export const LOCATION_TASK_NAME = 'cavalcade-location';

let positionsListener = null;

export function setPositionsListener(listener) {
  positionsListener = listener;
}

export async function stopLocationTask() {
  if (await TaskManager.isTaskRegisteredAsync(LOCATION_TASK_NAME)) {
    await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
  }
}

// The system can run this task before any component mounts, so the entry point imports this module.
TaskManager.defineTask(LOCATION_TASK_NAME, async ({ data, error }) => {
  // No listener means no session: the system has relaunched a killed app, or the drive has ended.
  if (!positionsListener) await stopLocationTask();
  else if (!error) positionsListener(data.locations);
});
