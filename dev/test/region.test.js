import { execFileSync } from 'node:child_process';
import { buildGraph } from '@cavalcade/backend/importers/osm/buildGraph';
import { createExtract } from '@cavalcade/backend/importers/osm/extract';
import { planDirections } from '@cavalcade/core/routing/directions';
import { generateLoop } from '@cavalcade/core/routing/loops';

const GENERATOR_URL = new URL('../region/generateRegion.js', import.meta.url);

// Jest's sandbox makes each use of `Math` many times slower, so the generator runs outside it.
function generateElementsInChildProcess() {
  const script = `import('${GENERATOR_URL}').then((region) => console.log(JSON.stringify(region.generateRegionElements())))`;
  return JSON.parse(execFileSync(process.execPath, ['--eval', script], { maxBuffer: Infinity }));
}

const extract = createExtract(generateElementsInChildProcess());
const graph = buildGraph(extract);

function getTownPoint(name) {
  return extract.getNode(extract.taggedNodes.find(({ tags }) => tags.name === name).id);
}

test('connects every road of the fictional region', () => {
  expect(new Set(graph.nodeComponents).size).toBe(1);
});

test.each([20_000, 200_000])('has a loop of %i m from the largest town', (targetDistanceM) => {
  const loop = generateLoop(graph, { start: getTownPoint('Alderbrook'), targetDistanceM, seed: 1 });

  expect(loop.isWithinTolerance).toBe(true);
});

test.each([
  ['onRamp', 'Port Ansel', 'Dunmore Mills'],
  ['offRamp', 'Dunmore Mills', 'Ashgrove'],
  ['roundabout', 'Tamarack Falls', 'Kingsferry'],
])('has the maneuver %s from %s to %s', (type, from, to) => {
  const draft = planDirections(graph, { mode: 'balanced', stops: [from, to].map(getTownPoint) });

  expect(draft.maneuvers.map((maneuver) => maneuver.type)).toContain(type);
});
