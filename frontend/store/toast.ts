import { create } from 'zustand';
import { errorText } from '@/lib/error-text';

export interface Toast {
  text: string;
  tone: 'success' | 'warning' | 'danger';
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(text: string, tone: Toast['tone'] = 'success'): void {
  useToast.setState({ toast: { text, tone } });
}

/** For a mutation's `onError`. Generic, since `unknown` would become that mutation's error type. */
export function showError<Failure>(error: Failure): void {
  showToast(errorText(error), 'danger');
}

export function hideToast(): void {
  useToast.setState({ toast: null });
}
