import { detectStandstill } from '../../src/group/stoppedCars.js';
import { createPoint } from '../support/drafts.js';

function replayPositions(durationS, getNorthM) {
  let result = {};
  for (let elapsedS = 0; elapsedS <= durationS; elapsedS += 3) {
    result = detectStandstill(result.anchor, createPoint(0, getNorthM(elapsedS)), elapsedS * 1000);
  }
  return result;
}

test.each([
  ['parked for 2 minutes with 30 m of jitter', 120, (elapsedS) => (elapsedS % 2) * 30, true],
  ['waiting 90 s at a red light', 90, () => 0, false],
  ['crawling at 1 m/s', 600, (elapsedS) => elapsedS, false],
  ['moving again after 3 minutes', 189, (elapsedS) => Math.max(0, elapsedS - 180) * 10, false],
])('isStopped of a car that is %s', (_name, durationS, getNorthM, expected) => {
  expect(replayPositions(durationS, getNorthM).isStopped).toBe(expected);
});
