import { createSceneDrive, scrollToSection } from '../driveScenes.js';
import { advanceCar, startSimulatedDrive } from '../simulatedDrive.js';

/** A scene that starts on the Drives tab of an organizer whose drive and route have long names. */
function createLongNameScene(name, act) {
  return {
    name: `long-names-${name}`,
    async show(scene) {
      const { organizer, drive, route } = await createSceneDrive(scene);
      await scene.app.launch(organizer);
      await act?.({ ...scene, drive, route });
    },
  };
}

export default [
  createLongNameScene('drives'),
  createLongNameScene('plan', ({ app }) => app.pressControl('Plan', 'tab')),
  createLongNameScene('me', ({ app }) => app.pressControl('Me', 'tab')),
  createLongNameScene('timetable', async ({ app, page, drive }) => {
    await app.openScreen('DriveDetail', { driveId: drive.id });
    await app.waitUntilIdle();
    await scrollToSection(page, 'Timetable');
  }),
  createLongNameScene('planner', async ({ app, route }) => {
    await app.openScreen('RouteDetail', { routeId: route.id });
    await app.pressControl('Edit route');
  }),
  createLongNameScene('navigation', async ({ page, route }) => {
    await startSimulatedDrive(page, { route });
    await advanceCar(page, route.stops[1].progressM - 200);
  }),
];
