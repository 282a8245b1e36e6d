import { z } from 'zod';

import {
  displayNameSchema,
  idSchema,
  instantSchema,
  syncMetadataSchema,
  timeNeededSchema,
  timeZoneSchema,
  weekdaySchema,
} from './fields';

export const userFieldsSchema = z.object({
  displayName: displayNameSchema,
  timeZone: timeZoneSchema,
  dailyCapacityMin: timeNeededSchema,
  workingWeekdays: z.array(weekdaySchema).min(1, 'Choose at least one day.').max(7),
  isDefaultReminderEnabled: z.boolean(),
  isAssignmentMailEnabled: z.boolean(),
});

export const DEFAULT_USER_PREFERENCES = {
  dailyCapacityMin: 360,
  workingWeekdays: [1, 2, 3, 4, 5],
  isDefaultReminderEnabled: true,
  isAssignmentMailEnabled: true,
};

export const userSchema = syncMetadataSchema.extend({
  ...userFieldsSchema.shape,
  accountId: idSchema,
  email: z.string(),
  emailVerifiedAt: instantSchema.nullable(),
  emailInAddress: z.string(),
  authProvider: z.enum(['password', 'google']),
});
export type User = z.infer<typeof userSchema>;

export const planSchema = z.enum(['trial', 'free', 'premium', 'team']);
export type Plan = z.infer<typeof planSchema>;

export const paidPlanSchema = z.enum(['premium', 'team']);
export type PaidPlan = z.infer<typeof paidPlanSchema>;

export const billingPeriodSchema = z.enum(['monthly', 'yearly']);
export type BillingPeriod = z.infer<typeof billingPeriodSchema>;

export const accountSchema = syncMetadataSchema.extend({
  ownerId: idSchema,
  /** The plan when the record was written. A plan ends by the clock, so rules call `getEffectivePlan`. */
  plan: planSchema,
  trialEndsAt: instantSchema,
  subscriptionPlan: paidPlanSchema.nullable(),
  subscriptionStatus: z.enum(['active', 'past_due', 'canceled', 'none']),
  billingPeriod: z.enum([...billingPeriodSchema.options, 'none']),
  paidUntil: instantSchema.nullable(),
  seats: z.int(),
  /** The users who hold one of this account's seats, its owner included. */
  memberIds: z.array(idSchema),
  /** The team that this account owns or has a seat in. A team's id and scope id are its owner's account id. */
  team: z
    .object({ id: idSchema, ownerId: idSchema, ownerName: z.string(), planEndsAt: instantSchema.nullable() })
    .nullable(),
  storageBytes: z.int(),
  /** `null` is unlimited. */
  storageLimitBytes: z.int().nullable(),
});
export type Account = z.infer<typeof accountSchema>;
