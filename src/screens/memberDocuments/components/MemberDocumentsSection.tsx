import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../../components/common/Card';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { Section } from '../../../components/common/Section';
import { DocumentRow } from '../../../components/media/DocumentRow';
import { QueryView } from '../../../components/QueryView';
import { ListSkeleton } from '../../../components/skeletons/ListSkeleton';
import { useDeleteMemberDocument, useMemberDocuments } from '../../../hooks/memberDocuments';
import { useMembership } from '../../../hooks/useMembership';
import type { MemberDocument } from '../../../services/memberDocuments';
import type { Member } from '../../../services/members';
import { confirmAction } from '../../../store/confirmationStore';
import { canManageMember } from '../../../utils/permissions';
import { NewDocumentSheet } from './NewDocumentSheet';

/** For a viewer who may read the member's private records. */
export function MemberDocumentsSection({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const { member: viewer } = useMembership();
  const documents = useMemberDocuments(member.id);
  const deleteDocument = useDeleteMemberDocument();
  const [isAdding, setIsAdding] = useState(false);
  const openSheet = (): void => setIsAdding(true);

  async function confirmDeletion({ id, title }: MemberDocument): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('media.documents.deleteTitle'),
      message: t('media.documents.deleteMessage', { title }),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) deleteDocument.mutate(id);
  }

  function renderDocument(document: MemberDocument): ReactNode {
    const canDelete = document.authorId === viewer.id || canManageMember(viewer, member);
    return (
      <DocumentRow
        key={document.id}
        fileKey={document.documentKey}
        title={document.title}
        onRemove={canDelete ? () => void confirmDeletion(document) : undefined}
      />
    );
  }

  return (
    <Section
      title={t('media.documents.title')}
      action={
        documents.data?.length ? { label: t('media.documents.add'), onPress: openSheet } : undefined
      }
    >
      <QueryView query={documents} skeleton={<ListSkeleton rowCount={1} />}>
        {items => (
          <CardList>
            {items.map(renderDocument)}
            {items.length === 0 && (
              <ListRow
                leading={<IconTile icon="file-plus-outline" />}
                title={t('media.documents.addFirst')}
                subtitle={t('media.documents.emptyHint')}
                onPress={openSheet}
              />
            )}
          </CardList>
        )}
      </QueryView>
      {isAdding && <NewDocumentSheet memberId={member.id} onClose={() => setIsAdding(false)} />}
    </Section>
  );
}
