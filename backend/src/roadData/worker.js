import { InputError } from '@cavalcade/core/errors';
import { openGraph } from '@cavalcade/core/graph/graph';

// A graph's search memory is reused for as long as the same graph object is.
const entriesByName = new Map();

function getGraph({ name, directory, buffer }) {
  if (entriesByName.get(name)?.directory !== directory) {
    entriesByName.set(name, { directory, graph: openGraph(buffer) });
  }
  return entriesByName.get(name).graph;
}

/** Runs the default export of `taskUrl`. Cloning drops an error's class, so InputError is data. */
export default async function runWorkerTask({ taskUrl, input, region }) {
  const { default: runTask } = await import(taskUrl);
  try {
    return { result: await runTask(region && getGraph(region), input) };
  } catch (error) {
    if (!(error instanceof InputError)) throw error;
    return { inputError: { code: error.code, message: error.message, details: error.details } };
  }
}
