import { idSchema } from '@daymark/domain';
import { z } from 'zod';

import { sentInvitationSchema } from '../sharing/schemas';

export const teamSchema = z
  .object({
    id: idSchema,
    ownerId: idSchema,
    seats: z.int(),
    usedSeats: z.int().describe('The owner, the members and the unexpired invitations'),
    members: z.array(z.object({ userId: idSchema, displayName: z.string(), email: z.string() })),
    invitations: z.array(sentInvitationSchema).describe('Empty unless the caller owns the team'),
  })
  .meta({ id: 'Team' });
