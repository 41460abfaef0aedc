import { createTextSchema } from '@cavalcade/core/schemas/common';

const textSchema = createTextSchema({ maxLength: Infinity });

/** `text` on one line, shortened to `maxLength` so that it passes the schema of its field. */
export function cleanText(text, maxLength) {
  const line = textSchema.parse(text ?? '').replace(/\s+/g, ' ');
  if (line.length <= maxLength) return line;
  return `${textSchema.parse(line.slice(0, maxLength - 1))}…`;
}
