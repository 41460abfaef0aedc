const PROGRESS_ROW_INTERVAL = 100_000;
const MAX_LISTED_ROWS_PER_REASON = 50;

function formatCount(count) {
  return count.toLocaleString('en-US');
}

function formatSkippedRows([reason, { count, locations }]) {
  const unlistedCount = count - locations.length;
  return [
    `Skipped ${formatCount(count)}: ${reason}`,
    ...locations.map((location) => `  ${location}`),
    ...(unlistedCount > 0 ? [`  and ${formatCount(unlistedCount)} more`] : []),
  ];
}

/** Counts the rows of one import and passes its progress and summary to `printLine`. */
export function createImportReport(printLine) {
  const skippedByReason = new Map();
  let importedCount = 0;
  let skippedCount = 0;

  function printProgress() {
    const rowCount = importedCount + skippedCount;
    if (rowCount % PROGRESS_ROW_INTERVAL === 0) printLine(`  ${formatCount(rowCount)} rows read`);
  }

  function acceptRow() {
    importedCount += 1;
    printProgress();
  }

  /** Rows are grouped by `reason`, so the text that is particular to this row goes in `value`. */
  function skipRow(location, reason, value) {
    if (!skippedByReason.has(reason)) skippedByReason.set(reason, { count: 0, locations: [] });
    const group = skippedByReason.get(reason);
    group.count += 1;
    if (group.locations.length < MAX_LISTED_ROWS_PER_REASON) {
      group.locations.push(value ? `${location}: ${JSON.stringify(value)}` : location);
    }
    skippedCount += 1;
    printProgress();
  }

  function printSkippedRows() {
    for (const line of [...skippedByReason].flatMap(formatSkippedRows)) printLine(line);
  }

  function printTotals() {
    printLine(
      `Rows imported: ${formatCount(importedCount)}, skipped: ${formatCount(skippedCount)}`,
    );
  }

  function getSummary() {
    return { importedCount, skippedCount, skipped: Object.fromEntries(skippedByReason) };
  }

  return { acceptRow, skipRow, printSkippedRows, printTotals, getSummary };
}
