import { z } from 'zod';

import { PLAN_LIMITS } from '../plans/plan';
import { createTextSchema } from '../records/fields';
import { projectRoleSchema } from '../records/project';

// Forms display the messages in this file, so they are written for users.

export const SHARING_LIMITS = { invitationDays: 14, invitationCodeLength: 12 } as const;

export const memberRoleSchema = projectRoleSchema.exclude(['owner']);
export type MemberRole = z.infer<typeof memberRoleSchema>;

/** Accepts the code in any case, with or without its separators. */
export const invitationCodeSchema = z
  .string()
  .overwrite((code) => code.toUpperCase().replace(/[^A-Z0-9]/g, ''))
  .length(
    SHARING_LIMITS.invitationCodeLength,
    `Enter all ${SHARING_LIMITS.invitationCodeLength} characters of the code.`,
  );

export function formatInvitationCode(code: string): string {
  return code.replace(/(.{4})(?=.)/g, '$1-');
}

const SEAT_COUNT_MESSAGE = `Choose from ${PLAN_LIMITS.minTeamSeats} to ${PLAN_LIMITS.maxTeamSeats} seats.`;
export const seatCountSchema = z
  .int(SEAT_COUNT_MESSAGE)
  .min(PLAN_LIMITS.minTeamSeats, SEAT_COUNT_MESSAGE)
  .max(PLAN_LIMITS.maxTeamSeats, SEAT_COUNT_MESSAGE);

export const supportRequestSchema = z.object({
  subject: createTextSchema(150, z.string().trim().min(1, 'Enter a subject.')),
  message: createTextSchema(10_000, z.string().trim().min(1, 'Tell us what you need.')),
});
