import { useEffect, useState, type ReactNode } from 'react';
import { subscribeToToasts, type ToastContent } from '../../services/toast';
import { ConfirmationHost } from '../ConfirmationHost';
import { Notice } from './Notice';
import { SheetFrame, type SheetProps } from './SheetFrame';

/** Open while mounted. It covers the toasts, so it repeats their errors above its footer. */
export function Sheet({ footer, children, ...frameProps }: SheetProps): ReactNode {
  const [error, setError] = useState<ToastContent>();
  useEffect(() => subscribeToToasts(toast => toast.tone === 'error' && setError(toast)), []);

  const footerWithError = error && (
    <>
      <Notice {...error} tone="error" />
      {footer}
    </>
  );
  return (
    <SheetFrame {...frameProps} footer={footerWithError ?? footer}>
      {children}
      <ConfirmationHost />
    </SheetFrame>
  );
}
