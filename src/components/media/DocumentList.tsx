import type { ReactNode } from 'react';
import { CardList } from '../common/Card';
import { DocumentRow } from './DocumentRow';

interface DocumentListProps {
  fileKeys: string[];
  onRemove?(fileKey: string): void;
}

/** A record's PDFs and photos. Renders nothing without keys. */
export function DocumentList({ fileKeys, onRemove }: DocumentListProps): ReactNode {
  if (fileKeys.length === 0) return null;
  return (
    <CardList>
      {fileKeys.map(key => (
        <DocumentRow key={key} fileKey={key} onRemove={onRemove && (() => onRemove(key))} />
      ))}
    </CardList>
  );
}
