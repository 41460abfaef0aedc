import { loadGraph } from '../support/realRegions.js';
import { DriveSimulation } from './driveSimulation.js';

/** The results of `driveCount` drives in the dataset extract `regionName`, with seeds from 1. */
export default async function simulateDrives({ regionName, driveCount, hasWrongTurn }) {
  const graph = await loadGraph(regionName);
  return Array.from({ length: driveCount }, (_, index) =>
    new DriveSimulation(graph, { seed: index + 1, hasWrongTurn }).runDrive(),
  );
}
