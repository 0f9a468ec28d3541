import { z } from 'zod';
import { idSchema, nameSchema } from '../../http/schemas.ts';

export const newTeamSchema = z
  .object({ stationId: idSchema, name: nameSchema, memberIds: z.array(idSchema).max(100) })
  .meta({ id: 'NewTeam' });

export const teamSchema = newTeamSchema.extend({ id: idSchema }).meta({ id: 'Team' });

export const teamChangesSchema = newTeamSchema.omit({ stationId: true }).partial();

export type Team = z.infer<typeof teamSchema>;
export type NewTeam = z.infer<typeof newTeamSchema>;
export type TeamChanges = z.infer<typeof teamChangesSchema>;
