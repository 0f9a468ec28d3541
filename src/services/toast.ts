import Toast from 'react-native-toast-message';
import { getErrorMessage } from './errorMessage';

export interface ToastContent {
  message: string;
  tone?: 'success' | 'error' | 'info';
  action?: { label: string; onPress(): void };
}

const errorListeners = new Set<(content: ToastContent) => void>();

export function subscribeToErrorToasts(listener: (content: ToastContent) => void): () => void {
  errorListeners.add(listener);
  return () => errorListeners.delete(listener);
}

export function showToast(content: ToastContent): void {
  if (content.tone === 'error') errorListeners.forEach(listener => listener(content));
  const needsAttention = content.action !== undefined || content.tone === 'error';
  Toast.show({ type: 'message', props: content, visibilityTime: needsAttention ? 8000 : 4000 });
}

export function showErrorToast(error: unknown): void {
  showToast({ message: getErrorMessage(error), tone: 'error' });
}
