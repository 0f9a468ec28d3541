import { getErrorMessage } from './errorMessage';

export interface ToastContent {
  message: string;
  tone?: 'success' | 'error' | 'info';
  action?: { label: string; onPress(): void };
}

const listeners = new Set<(content: ToastContent) => void>();

export function subscribeToToasts(listener: (content: ToastContent) => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function showToast(content: ToastContent): void {
  listeners.forEach(listener => listener(content));
}

export function showErrorToast(error: unknown): void {
  showToast({ message: getErrorMessage(error), tone: 'error' });
}
