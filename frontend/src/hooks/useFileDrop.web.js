import { useEffect, useState } from 'react';
import { createBrowserDocument } from '../services/browserDocument';

function hasFiles(event) {
  return event.dataTransfer.types.includes('Files');
}

/** Calls `onDrop(document)` for a file that is dropped anywhere on the window. */
export function useFileDrop(onDrop) {
  const [isDragging, setIsDragging] = useState(false);

  useEffect(() => {
    function handleDragOver(event) {
      if (!hasFiles(event)) return;
      // Without this the browser leaves the app to open the file.
      event.preventDefault();
      setIsDragging(true);
    }

    function handleDragLeave(event) {
      if (!event.relatedTarget) setIsDragging(false);
    }

    function handleDrop(event) {
      const [file] = event.dataTransfer.files;
      setIsDragging(false);
      if (!file) return;
      event.preventDefault();
      onDrop(createBrowserDocument(file));
    }

    const controller = new AbortController();
    const options = { signal: controller.signal };
    window.addEventListener('dragover', handleDragOver, options);
    window.addEventListener('dragleave', handleDragLeave, options);
    window.addEventListener('drop', handleDrop, options);
    return () => controller.abort();
  }, [onDrop]);

  return { isSupported: true, isDragging };
}
