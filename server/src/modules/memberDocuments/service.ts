import type { MemberContext } from '../../context.ts';
import type { Page, PageQuery } from '../../db/pagination.ts';
import { assertPermitted, requireFound } from '../../http/errors.ts';
import { assertCanViewPrivateRecords, canManageMember } from '../auth/permissions.ts';
import { attachMedia } from '../media/attachmentService.ts';
import { setMemberPhoto } from '../members/editService.ts';
import type { Member } from '../members/schemas.ts';
import { getMember } from '../members/service.ts';
import {
  deleteDocumentRow,
  insertDocument,
  selectDocument,
  selectDocumentPage,
} from './queries.ts';
import type { MemberDocument, NewMemberDocument } from './schemas.ts';

export async function changeMemberPhoto(
  context: MemberContext,
  memberId: string,
  photoKey: string | null,
): Promise<Member> {
  const { actor } = context;
  assertPermitted(
    actor.id === memberId || actor.role === 'admin',
    `Member ${actor.id} cannot change the photo of member ${memberId}`,
  );
  const member = await setMemberPhoto(context, memberId, photoKey);
  await attachMedia(context, {
    recordType: 'member',
    recordId: memberId,
    keys: photoKey ? [photoKey] : [],
  });
  return member;
}

export async function listMemberDocuments(
  context: MemberContext,
  query: PageQuery & { memberId: string },
): Promise<Page<MemberDocument>> {
  assertCanViewPrivateRecords(context.actor, await getMember(context, query.memberId));
  return selectDocumentPage(context.db, query);
}

export async function createMemberDocument(
  context: MemberContext,
  input: NewMemberDocument,
): Promise<MemberDocument> {
  const { memberId, documentKey } = input;
  assertCanViewPrivateRecords(context.actor, await getMember(context, memberId));
  const document = await insertDocument(context.db, { ...input, authorId: context.actor.id });
  await attachMedia(context, {
    recordType: 'member_document',
    recordId: document.id,
    keys: [documentKey],
    readers: { memberId },
  });
  return document;
}

/** A member cannot delete a document that an officer put in their file. */
export async function deleteMemberDocument(context: MemberContext, id: string): Promise<void> {
  const { db, actor } = context;
  const { memberId, authorId } = requireFound(await selectDocument(db, id), 'member document', id);
  const isOwnUpload = actor.id === memberId && actor.id === authorId;
  assertPermitted(
    isOwnUpload || canManageMember(actor, await getMember(context, memberId)),
    `Member ${actor.id} cannot delete document ${id}`,
  );
  await deleteDocumentRow(db, id);
  await attachMedia(context, { recordType: 'member_document', recordId: id, keys: [] });
}
