/** Presses the button `buttonName` and answers its file dialog with the file `{ name, text }`. */
export async function chooseFile(page, buttonName, { name, text }) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: buttonName }).click(),
  ]);
  await fileChooser.setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(text),
  });
}

/** Dispatches the drag event `eventType` on the page, carrying `file` (`{ name, text }`). */
export async function dispatchFileDrag(page, eventType, file) {
  const dataTransfer = await page.evaluateHandle(({ name, text }) => {
    const transfer = new DataTransfer();
    transfer.items.add(new File([text], name));
    return transfer;
  }, file);
  await page.dispatchEvent('body', eventType, { dataTransfer });
}
