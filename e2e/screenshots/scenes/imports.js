import {
  createGpxFile,
  spreadPoints,
  formatTrack,
  formatWaypoints,
} from '@cavalcade/backend/test/support/gpxFiles';
import { movePoint } from '@cavalcade/core/geometry/bearing';
import { decodeLine, sliceLine } from '@cavalcade/core/geometry/line';
import { getAnnouncedStops } from '@cavalcade/core/route/stops';
import { chooseFile, dispatchFileDrag } from '../../support/files.js';

const MISSING_ID = '00000000-0000-4000-8000-000000000000';

/** `route` as a two-day tour with a stretch across country and a waypoint far from the line. */
function createTourFile(route) {
  const line = decodeLine(route.geometry);
  const slice = (start, end) => sliceLine(line, line.lengthM * start, line.lengthM * end);
  const skippedPoints = slice(0.3, 0.38);
  const shortcut = spreadPoints([skippedPoints[0], skippedPoints.at(-1)], 60);
  const hotel = { ...movePoint(line.points[0], 180, 60_000), name: 'Maple Leaf Inn' };
  const bytes = createGpxFile(
    '<metadata><name>Autumn Colours Weekend</name></metadata>',
    formatWaypoints([...getAnnouncedStops(route.stops), hotel]),
    formatTrack([slice(0, 0.3), shortcut, slice(0.38, 0.55)], 'Saturday: over the passes'),
    formatTrack([slice(0.55, 1)], 'Sunday: the long way home'),
  );
  return { name: 'Autumn colours weekend.gpx', text: String(bytes) };
}

async function openImport({ app, seed }, params) {
  await app.launch(seed.users.organizer);
  await app.openScreen('Import', params);
}

async function importFile(scene, file = createTourFile(scene.seed.routes.roundTrip)) {
  await openImport(scene);
  await chooseFile(scene.page, 'Choose a GPX file', file);
}

async function importLink(scene, url) {
  await openImport(scene);
  await scene.page.getByRole('textbox', { name: 'Link' }).fill(url);
  await scene.app.pressControl('Read link');
}

export default [
  { name: 'import', show: (scene) => openImport(scene) },
  {
    name: 'import-signed-out',
    async show({ app }) {
      await app.launch();
      await app.openScreen('Import');
    },
  },
  {
    name: 'import-reading',
    async show(scene) {
      await scene.app.stallRequests('/import');
      await importFile(scene);
    },
  },
  {
    name: 'import-offline',
    async show(scene) {
      await scene.app.failRequests('/import');
      await importFile(scene);
    },
  },
  {
    name: 'import-file-error',
    show: (scene) => importFile(scene, { name: 'tour.gpx', text: '<gpx><trk>' }),
  },
  {
    name: 'import-link-error',
    show: (scene) => importLink(scene, 'https://maps.apple.com/?q=Atlantis'),
  },
  {
    name: 'import-preview',
    show(scene) {
      const { geometry, title } = scene.seed.routes.cruise;
      const text = String(createGpxFile(formatTrack([decodeLine(geometry).points], title)));
      return importFile(scene, { name: 'cruise.gpx', text });
    },
  },
  { name: 'import-preview-tour', show: (scene) => importFile(scene) },
  { name: 'import-preview-wide', viewports: ['1440'], show: (scene) => importFile(scene) },
  {
    name: 'import-days',
    async show(scene) {
      await importFile(scene);
      await scene.app.pressControl('Whole trip');
    },
  },
  {
    name: 'import-preview-link',
    show(scene) {
      const names = scene.seed.towns.slice(0, 3).map((town) => encodeURIComponent(town.name));
      return importLink(scene, `https://www.google.com/maps/dir/${names.join('/')}`);
    },
  },
  {
    name: 'import-preview-one-place',
    show: (scene) => importLink(scene, `geo:${scene.seed.towns[0].lat},${scene.seed.towns[0].lon}`),
  },
  {
    name: 'import-recording-error',
    show: (scene) => openImport(scene, { recordingId: MISSING_ID }),
  },
  {
    name: 'import-dragging',
    viewports: ['1440'],
    async show(scene) {
      await openImport(scene);
      await scene.app.waitUntilIdle();
      await dispatchFileDrag(scene.page, 'dragover', { name: 'tour.gpx', text: '' });
    },
  },
  {
    name: 'route-sheet',
    viewports: ['390', '1440'],
    async show({ page, seed, server }) {
      await page.goto(`${server.url}/share/${seed.drives.planned.shareToken}/sheet`);
    },
  },
];
