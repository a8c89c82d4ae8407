import { useEffect, useEffectEvent } from 'react';

export function useRealKeyboard(onKey: (key: string) => void, isActive: boolean): void {
  const handle = useEffectEvent((event: KeyboardEvent) => {
    if (event.ctrlKey || event.metaKey || event.altKey) return;
    const control =
      event.target instanceof HTMLElement && event.target.tabIndex >= 0 && event.target;
    if (event.key === 'Enter') {
      // On a focused control, Enter belongs to that control.
      if (!control) onKey('Enter');
    } else if (/^([a-z]|Backspace)$/i.test(event.key)) {
      if (control) control.blur();
      onKey(event.key.length === 1 ? event.key.toLowerCase() : event.key);
    }
  });

  useEffect(() => {
    if (!isActive) return;
    const listener = (event: KeyboardEvent): void => handle(event);
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  }, [isActive]);
}
