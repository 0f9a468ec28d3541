import { z } from 'zod';
import { idSchema, instantSchema, nameSchema } from '../../http/schemas.ts';

export const newMemberDocumentSchema = z
  .object({ memberId: idSchema, title: nameSchema, documentKey: idSchema })
  .meta({ id: 'NewMemberDocument' });

export const memberDocumentSchema = z
  .object({
    id: idSchema,
    ...newMemberDocumentSchema.shape,
    authorId: idSchema,
    createdAt: instantSchema,
  })
  .meta({ id: 'MemberDocument' });

export type NewMemberDocument = z.infer<typeof newMemberDocumentSchema>;
export type MemberDocument = z.infer<typeof memberDocumentSchema>;
