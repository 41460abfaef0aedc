/** The browser `File` `file` in the shape that `pickDocument` resolves to. */
export function createBrowserDocument(file) {
  return {
    name: file.name,
    size: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}
