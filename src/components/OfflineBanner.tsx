import type { ReactNode } from 'react';

export function OfflineBanner(): ReactNode {
  return null;
}
