import { getDocumentAsync } from 'expo-document-picker';
import { createBrowserDocument } from './browserDocument';

const PRINT_FRAME_ID = 'print-frame';

/** Opens the file dialog. Resolves to `{ name, size, readBytes }`, or null if it is closed. */
export async function pickDocument() {
  const { canceled, assets } = await getDocumentAsync({ base64: false });
  return canceled ? null : createBrowserDocument(assets[0].file);
}

/** Downloads `text` as the file `fileName`. */
export async function exportTextFile({ fileName, text, mediaType }) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mediaType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Opens the print dialog for the page `html`. A frame is used because pop-ups can be blocked. */
export async function exportPrintablePage({ html }) {
  document.getElementById(PRINT_FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  frame.id = PRINT_FRAME_ID;
  frame.style.cssText = 'position: fixed; visibility: hidden';
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  await frame.contentDocument.fonts.ready;
  frame.contentWindow.print();
}
