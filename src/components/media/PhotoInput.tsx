import type { ReactNode } from 'react';
import { AddPhotoButton, type PhotoKeysProps } from './AddPhotoButton';
import { PhotoGallery } from './PhotoGallery';

export function PhotoInput({
  showsAddTile = true,
  ...props
}: PhotoKeysProps & { showsAddTile?: boolean }): ReactNode {
  return (
    <PhotoGallery photoKeys={props.value} onChange={props.onChange}>
      {showsAddTile && <AddPhotoButton {...props} variant="tile" />}
    </PhotoGallery>
  );
}
