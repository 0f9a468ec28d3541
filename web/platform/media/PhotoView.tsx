import type { CSSProperties, ReactNode } from 'react';
import type { PhotoViewProps } from '../../../src/platform/media';

const FILL_STYLE: CSSProperties = { position: 'absolute', inset: 0, width: '100%', height: '100%' };

export function PhotoView({ uri, fit, onLoad }: PhotoViewProps): ReactNode {
  return (
    <img
      src={uri}
      alt=""
      draggable={false}
      style={{ ...FILL_STYLE, objectFit: fit }}
      onLoad={({ currentTarget }) =>
        onLoad?.({ width: currentTarget.naturalWidth, height: currentTarget.naturalHeight })
      }
    />
  );
}
