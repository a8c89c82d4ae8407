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

/** For a mutation's `onError`. */
export function showError(error: unknown): void {
  showToast(errorText(error), 'danger');
}

export function hideToast(): void {
  useToast.setState({ toast: null });
}
