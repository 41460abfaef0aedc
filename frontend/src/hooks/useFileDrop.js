/** Phones open files from the document sheet only, so no file is ever dragged over the screen. */
export function useFileDrop() {
  return { isSupported: false, isDragging: false };
}
