import { randomUUID } from 'node:crypto';

import {
  type ChangeDraft,
  draftCreation,
  draftDeletion,
  draftEdit,
  type EntityName,
  type RejectionCode,
} from '@daymark/domain';

import type { AccessFixture } from './fixture';

type Outcome = 'accepted' | RejectionCode;

/** The outcome for the owner, an editor, a comment-only member, a removed member and a stranger. */
type Outcomes = [Outcome, Outcome, Outcome, Outcome, Outcome];

const OWNER_ONLY: Outcomes = ['accepted', 'read_only', 'read_only', 'not_found', 'not_found'];
const EDITORS: Outcomes = ['accepted', 'accepted', 'read_only', 'not_found', 'not_found'];
const MEMBERS: Outcomes = ['accepted', 'accepted', 'accepted', 'not_found', 'not_found'];
const PRIVATE: Outcomes = ['accepted', 'not_found', 'not_found', 'not_found', 'not_found'];

/** An action that starts with `delete` or `move` gets its own fixture. */
type ChangeRow = [action: string, expected: Outcomes, createDraft: (fixture: AccessFixture) => ChangeDraft];

const name = 'Changed';

/** Changes to the owner's records, for every synced entity. */
export const CHANGE_TABLE: Record<EntityName, ChangeRow[]> = {
  user: [['edit', PRIVATE, ({ owner }) => draftEdit('user', owner.id, { displayName: name })]],
  account: [
    [
      'edit',
      ['read_only', 'read_only', 'read_only', 'read_only', 'read_only'],
      ({ owner }) => ({ entity: 'account', entityId: owner.accountId, op: 'upsert', payload: { seats: 99 } }),
    ],
  ],
  project: [
    ['rename', OWNER_ONLY, ({ projectId }) => draftEdit('project', projectId, { name })],
    ['delete', OWNER_ONLY, ({ projectId }) => draftDeletion('project', projectId)],
    ['rename a private one', PRIVATE, ({ privateProjectId }) => draftEdit('project', privateProjectId, { name })],
    [
      'create with a taken id',
      PRIVATE,
      ({ privateProjectId }) => draftCreation('project', privateProjectId, { name, color: 'teal' }),
    ],
  ],
  task: [
    ['add', EDITORS, ({ projectId }) => draftCreation('task', randomUUID(), { name, projectId })],
    ['edit', EDITORS, ({ taskId }) => draftEdit('task', taskId, { name })],
    ['assign', EDITORS, ({ taskId, targetMember }) => draftEdit('task', taskId, { assigneeId: targetMember.id })],
    ['delete', EDITORS, ({ taskId }) => draftDeletion('task', taskId)],
    ['move to the Inbox', OWNER_ONLY, ({ taskId }) => draftEdit('task', taskId, { projectId: null })],
    ['edit one in the Inbox', PRIVATE, ({ inboxTaskId }) => draftEdit('task', inboxTaskId, { name })],
    ['create with a taken id', PRIVATE, ({ inboxTaskId }) => draftCreation('task', inboxTaskId, { name })],
    [
      'add to a private project',
      PRIVATE,
      ({ privateProjectId }) => draftCreation('task', randomUUID(), { name, projectId: privateProjectId }),
    ],
  ],
  checklistItem: [
    ['add', EDITORS, ({ taskId }) => draftCreation('checklistItem', randomUUID(), { name, taskId })],
    ['tick', EDITORS, ({ checklistItemId }) => draftEdit('checklistItem', checklistItemId, { isChecked: true })],
  ],
  comment: [
    ['add', MEMBERS, ({ taskId }) => draftCreation('comment', randomUUID(), { taskId, body: name })],
    [
      'add in the Inbox',
      PRIVATE,
      ({ inboxTaskId }) => draftCreation('comment', randomUUID(), { taskId: inboxTaskId, body: name }),
    ],
    ["delete the owner's", OWNER_ONLY, ({ commentId }) => draftDeletion('comment', commentId)],
    [
      "delete the removed member's",
      ['read_only', 'read_only', 'read_only', 'not_found', 'not_found'],
      ({ formerCommentId }) => draftDeletion('comment', formerCommentId),
    ],
  ],
  attachment: [['delete', OWNER_ONLY, ({ attachmentId }) => draftDeletion('attachment', attachmentId)]],
  category: [['rename', PRIVATE, ({ categoryId }) => draftEdit('category', categoryId, { name })]],
  label: [['rename', PRIVATE, ({ labelId }) => draftEdit('label', labelId, { name })]],
  template: [
    ['rename', PRIVATE, ({ templateId }) => draftEdit('template', templateId, { name })],
    ["rename the team's", OWNER_ONLY, ({ teamTemplateId }) => draftEdit('template', teamTemplateId, { name })],
    [
      'add to the team',
      ['accepted', 'accepted', 'accepted', 'plan_required', 'plan_required'],
      ({ owner }) => draftCreation('template', randomUUID(), { name, teamId: owner.accountId }),
    ],
  ],
};
