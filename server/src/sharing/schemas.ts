import { idSchema, instantSchema, invitationCodeSchema, memberRoleSchema } from '@daymark/domain';
import { z } from 'zod';

export const idParamsSchema = z.object({ id: idSchema });

export const sentInvitationSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    role: memberRoleSchema,
    expiresAt: instantSchema,
    isExpired: z.boolean(),
  })
  .meta({ id: 'SentInvitation' });
export type SentInvitation = z.infer<typeof sentInvitationSchema>;

export const receivedInvitationSchema = z
  .object({
    id: idSchema,
    kind: z.enum(['project', 'team']),
    scopeId: idSchema.describe('The id of the project or the team'),
    name: z.string().describe("The project's name, or the name of the team's owner"),
    inviterName: z.string(),
    role: memberRoleSchema,
    expiresAt: instantSchema,
  })
  .meta({ id: 'ReceivedInvitation' });
export type ReceivedInvitation = z.infer<typeof receivedInvitationSchema>;

/** A code is valid for whoever holds it. An id is valid only for the user who has verified the invited address. */
export const invitationReferenceSchema = z.union([
  z.object({ code: invitationCodeSchema }),
  z.object({ invitationId: idSchema }),
]);
export type InvitationReference = z.infer<typeof invitationReferenceSchema>;
