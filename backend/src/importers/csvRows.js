import { z } from 'zod';

const DECIMAL_NUMBER = /^[-+]?(\d+\.?\d*|\.\d+)(e[-+]?\d+)?$/i;

/** Schema of a cell whose number satisfies `numberSchema`. A comma is a decimal separator. */
export function createDecimalCellSchema(numberSchema) {
  return z
    .string()
    .overwrite((text) => text.replace(',', '.').replace('\u2212', '-'))
    .min(1, 'is empty')
    .regex(DECIMAL_NUMBER, 'must be a number')
    .transform(Number)
    .pipe(numberSchema);
}

/** Yields `{ record, location }` for each of `rows` that satisfies `schema`, and reports the others. */
export async function* parseRows(rows, schema, report) {
  for await (const { values, location, hasExtraCells } of rows) {
    if (hasExtraCells) {
      report.skipRow(
        location,
        'has more cells than the header; quote text that holds the delimiter',
      );
      continue;
    }
    const result = schema.safeParse(values);
    if (result.success) {
      yield { record: result.data, location };
      continue;
    }
    const [{ path, message }] = result.error.issues;
    const [key] = path;
    report.skipRow(location, key ? `${key}: ${message}` : message, values[key]);
  }
}
