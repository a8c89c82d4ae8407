import { useEffect, useId, type ReactNode } from 'react';
import { create } from 'zustand';
import { ConfirmDialog } from './confirm-dialog';
import { ToastView } from './toast-view';

const useLayers = create<string[]>(() => []);

/** Toasts and questions. The app and each sheet hold one, and only the topmost shows them. */
export function FeedbackLayer(): ReactNode {
  const id = useId();
  const isTopmost = useLayers((layers) => layers.at(-1) === id);

  useEffect(() => {
    useLayers.setState((layers) => [...layers, id], true);
    return () => useLayers.setState((layers) => layers.filter((layer) => layer !== id), true);
  }, [id]);

  if (!isTopmost) return null;
  return (
    <>
      <ToastView />
      <ConfirmDialog />
    </>
  );
}
