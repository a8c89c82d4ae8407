import { useEffect, useState } from 'react';

/** In a browser, gives the keyboard's focus back to what opened this screen or sheet. */
export function useReturnFocus(): void {
  // Read while rendering, since a field with `autoFocus` has the focus by the time effects run.
  const [opener] = useState(() => (process.env.EXPO_OS === 'web' ? document.activeElement : null));
  useEffect(() => {
    if (!opener) return undefined;
    return () => {
      const isFocusLost = document.activeElement === document.body;
      if (isFocusLost && opener instanceof HTMLElement) opener.focus({ preventScroll: true });
    };
  }, [opener]);
}
