import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { PhotoViewProps } from '../../media';

export function PhotoView({ uri, fit, onLoad }: PhotoViewProps): ReactNode {
  return (
    <Image
      source={{ uri }}
      recyclingKey={uri}
      contentFit={fit}
      // A disk cache would keep a copy after sign-out.
      cachePolicy="memory"
      style={StyleSheet.absoluteFill}
      onLoad={({ source: { width, height } }) => onLoad?.({ width, height })}
    />
  );
}
