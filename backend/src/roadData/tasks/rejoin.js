import { findRejoinPath } from '@cavalcade/core/routing/rejoin';

export default function runRejoinTask(graph, request) {
  return graph && findRejoinPath(graph, request);
}
