import { useCallback, useState } from 'react';

/** Returns `[size, handleLayout]`. `size` is null until the view has been laid out. */
export function useLayoutSize() {
  const [size, setSize] = useState(null);
  const handleLayout = useCallback((event) => {
    const { width, height } = event.nativeEvent.layout;
    // A screen that another covers reports an empty layout on the web.
    if (width > 0 && height > 0) setSize({ width, height });
  }, []);
  return [size, handleLayout];
}
