import { useEffect, useState } from 'react';

/** Whether the browser has finished with `fontFamily`, which it otherwise fetches only on first use. */
export function useIsFontLoaded(fontFamily) {
  const [isLoaded, setIsLoaded] = useState(false);
  useEffect(() => {
    Promise.allSettled([document.fonts.load(`1em ${fontFamily}`)]).then(() => setIsLoaded(true));
  }, [fontFamily]);
  return isLoaded;
}
