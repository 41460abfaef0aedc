import { encodeRejoinTargetAtProgress } from '@cavalcade/core/guidance/rejoinTarget';
import runRejoinTask from './rejoin.js';

export default function runRouteRejoinTask(graph, { route, ...request }) {
  return runRejoinTask(graph, { ...request, ...encodeRejoinTargetAtProgress(route, request) });
}
