import { fileURLToPath } from 'node:url';
import nunjucks from 'nunjucks';

const TEMPLATE_DIRECTORY = fileURLToPath(new URL('.', import.meta.url));

const environment = new nunjucks.Environment(new nunjucks.FileSystemLoader(TEMPLATE_DIRECTORY), {
  autoescape: true,
  throwOnUndefined: true,
  trimBlocks: true,
  lstripBlocks: true,
});

/** Renders the template `fileName` of this directory. Each of `values` is HTML-escaped. */
export function renderTemplate(fileName, values) {
  return environment.render(fileName, values);
}
