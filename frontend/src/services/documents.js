import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

// In points. iOS takes the margins from here, and Android from the page's own CSS.
const PAGE_MARGINS = { top: 34, right: 34, bottom: 34, left: 34 };

/** Opens the document sheet. Resolves to `{ name, size, readBytes }`, or null if it is closed. */
export async function pickDocument() {
  // File providers disagree on the media type of GPX, so a type filter would hide valid files.
  const { canceled, assets } = await getDocumentAsync();
  if (canceled) return null;
  const [{ name, size, uri }] = assets;
  return { name, size, readBytes: () => new File(uri).bytes() };
}

/** Offers `text` as the file `fileName` in the share sheet. */
export async function exportTextFile({ fileName, text, mediaType }) {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType: mediaType });
}

/** Offers the page `html` as the PDF `fileName` in the share sheet, which can also print it. */
export async function exportPrintablePage({ fileName, html }) {
  const { uri } = await printToFileAsync({ html, margins: PAGE_MARGINS });
  const file = new File(Paths.cache, fileName);
  await new File(uri).move(file, { overwrite: true });
  await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}
