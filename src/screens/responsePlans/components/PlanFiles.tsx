import type { ReactNode } from 'react';
import { DocumentList } from '../../../components/media/DocumentList';
import { PhotoGallery } from '../../../components/media/PhotoGallery';
import { CONTENT_TYPES } from '../../../constants/media';
import type { ResponsePlan } from '../../../services/responsePlans';

/** Photos as a gallery. A file whose upload is pending has no known type, and is listed as a row. */
export function PlanFiles({ plan }: { plan: ResponsePlan }): ReactNode {
  const photoKeys = plan.files
    .filter(file => file.contentType !== CONTENT_TYPES.pdf)
    .map(file => file.key);
  return (
    <>
      <DocumentList fileKeys={plan.fileKeys.filter(key => !photoKeys.includes(key))} />
      <PhotoGallery photoKeys={photoKeys} />
    </>
  );
}
