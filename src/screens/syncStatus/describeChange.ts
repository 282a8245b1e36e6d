import { type EntityName, PLAN_LIMITS, type RejectionCode } from '@daymark/domain';

import type { IconName } from '../../components/Icon';
import { isCreation, type RejectedGroup } from '../../store/rejectedChanges/groupRejectedChanges';
import type { RejectedChange } from '../../store/workspace';

const REJECTION_REASONS: Record<RejectionCode, { title: string; explanation: string }> = {
  not_found: { title: 'No longer there', explanation: 'It was deleted, or it’s no longer shared with you.' },
  read_only: { title: 'Read-only', explanation: 'You no longer have permission to make this change.' },
  project_limit: {
    title: 'Project limit',
    explanation: `The free plan has room for ${PLAN_LIMITS.freeActiveProjectCount} active projects.`,
  },
  plan_required: { title: 'Not in your plan', explanation: 'Your plan no longer includes this.' },
  invalid: { title: 'Not accepted', explanation: 'Part of this change no longer fits and couldn’t be saved.' },
};

const MISSING_PROJECT_REASON = {
  title: 'Project is gone',
  explanation: 'Its project was deleted, or is no longer shared with you.',
};

const ENTITY_NOUNS: Record<EntityName, string> = {
  user: 'settings',
  account: 'account',
  project: 'project',
  category: 'category',
  label: 'label',
  template: 'template',
  task: 'task',
  checklistItem: 'checklist item',
  comment: 'comment',
  attachment: 'file',
};

const FIELD_NOUNS: Partial<Record<string, string>> = {
  name: 'name',
  note: 'note',
  projectId: 'project',
  deadline: 'deadline',
  timeNeededMin: 'time needed',
  categoryIds: 'categories',
  labelIds: 'labels',
  starred: 'star',
  assigneeId: 'assignee',
  repeat: 'repeat',
  reminderAt: 'reminder',
  color: 'colour',
  sortKey: 'order',
};

interface ChangeDescription {
  icon: IconName;
  label: string;
  /** What the user typed, except the name that heads the group. */
  texts: string[];
}

function describeAction(change: RejectedChange): Omit<ChangeDescription, 'texts'> {
  const { entity, op, payload } = change;
  const noun = ENTITY_NOUNS[entity];
  if (op === 'delete' || payload.deleted === true) return { icon: 'trash-outline', label: `Deleted ${noun}` };
  if (isCreation(change)) return { icon: entity === 'comment' ? 'chatbubble-outline' : 'add', label: `New ${noun}` };
  if (payload.deleted === false) return { icon: 'arrow-undo-outline', label: `Restored ${noun}` };
  if (payload.completedAt || payload.isChecked) return { icon: 'checkmark', label: `Completed ${noun}` };
  if ('completedAt' in payload || 'isChecked' in payload) return { icon: 'refresh', label: `Reopened ${noun}` };
  const fieldNouns = Object.keys(payload).flatMap((field) => FIELD_NOUNS[field] ?? []);
  return { icon: 'create-outline', label: `Changed ${fieldNouns.join(', ') || noun}` };
}

export function describeReason({ rejectionCode, changes: [firstChange] }: RejectedGroup) {
  const isProjectMissing = rejectionCode === 'not_found' && firstChange.entity === 'task' && isCreation(firstChange);
  return isProjectMissing ? MISSING_PROJECT_REASON : REJECTION_REASONS[rejectionCode];
}

export function describeChange(change: RejectedChange, group: RejectedGroup): ChangeDescription {
  const { displayName, note, body } = change.payload;
  const name = change.payload.name === group.name ? undefined : change.payload.name;
  const texts = [name, displayName, note, body].filter((text): text is string => typeof text === 'string' && !!text);
  return { ...describeAction(change), texts };
}
