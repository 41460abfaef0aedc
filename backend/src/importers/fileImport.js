import { basename } from 'node:path';
import { InputError } from '@cavalcade/core/errors';
import { createImportReport } from './importReport.js';

/**
 * Calls `importFile(filePath, report)` for each of `filePaths` in one transaction and returns the
 * report's summary. An import that fails, or that accepts no row, changes nothing.
 */
export async function runFileImport(context, { filePaths, printLine = () => {} }, importFile) {
  const report = createImportReport(printLine);
  await context.database.runTransaction(async () => {
    for (const [index, filePath] of filePaths.entries()) {
      printLine(`Reading ${basename(filePath)} (${index + 1} of ${filePaths.length})`);
      await importFile(filePath, report);
    }
    report.printSkippedRows();
    if (report.getSummary().importedCount === 0) {
      throw new InputError('emptyImport', 'No row could be imported, so nothing was changed');
    }
  });
  report.printTotals();
  return report.getSummary();
}
