// Record factories for tests, benchmarks and development data.
import { v4 as createUuid } from 'uuid';

import { isTimedDeadline } from '../dates/deadline';
import type { Account } from '../records/account';
import type { Project } from '../records/project';
import type { RepeatRule, Task } from '../records/task';
import { createDefaultTask } from '../sync/applyTaskChange';
import { createSyncMetadata } from '../sync/mergePatch';

export const TEST_USER_ID = '00000000-0000-4000-8000-000000000001';
export const TEST_ACCOUNT_ID = '00000000-0000-4000-8000-000000000002';
export const TEST_CREATED_AT = '2027-01-01T00:00:00.000Z';

export function buildTask(overrides: Partial<Task> = {}): Task {
  return {
    ...createDefaultTask(createUuid(), 'Call supplier', TEST_USER_ID, TEST_CREATED_AT),
    scopeId: overrides.projectId ?? TEST_USER_ID,
    hasTime: isTimedDeadline(overrides.deadline ?? null),
    ...overrides,
  };
}

export function buildRepeatRule(overrides: Partial<RepeatRule> = {}): RepeatRule {
  return { freq: 'weekly', interval: 1, weekdays: null, until: null, timeZone: 'UTC', ...overrides };
}

export function buildProject(overrides: Partial<Project> = {}): Project {
  const id = overrides.id ?? createUuid();
  return {
    ...createSyncMetadata(id, id, TEST_CREATED_AT),
    name: 'Website launch',
    color: 'blue',
    status: 'active',
    labelIds: [],
    isArchivedByPlanLimit: false,
    accountId: TEST_ACCOUNT_ID,
    ownerId: TEST_USER_ID,
    shared: false,
    isSharedWithTeam: false,
    memberIds: [TEST_USER_ID],
    members: [],
    categories: [],
    labels: [],
    ownerPlanEndsAt: null,
    ...overrides,
  };
}

export function buildAccount(overrides: Partial<Account> = {}): Account {
  return {
    ...createSyncMetadata(TEST_ACCOUNT_ID, TEST_USER_ID, TEST_CREATED_AT),
    ownerId: TEST_USER_ID,
    plan: 'trial',
    trialEndsAt: '2027-01-31T00:00:00.000Z',
    subscriptionPlan: null,
    subscriptionStatus: 'none',
    billingPeriod: 'none',
    paidUntil: null,
    seats: 1,
    memberIds: [TEST_USER_ID],
    team: null,
    storageBytes: 0,
    storageLimitBytes: null,
    ...overrides,
  };
}
