import { v4 as createUuid } from 'uuid';

import type { Account } from '../records/account';
import type { EntityRecord } from '../records/entities';
import type { Project, ProjectRole } from '../records/project';
import { buildAccount, buildProject, buildTask, TEST_ACCOUNT_ID, TEST_CREATED_AT, TEST_USER_ID } from '../testing';
import { createChangeHarness, HARNESS_NOW } from '../testing/changeHarness';
import { type ChangeDraft, draftCreation, draftDeletion, draftEdit } from './change';
import { createSyncMetadata } from './mergePatch';

const [COLLEAGUE_ID, PROJECT_ID, TASK_ID, COMMENT_ID, ATTACHMENT_ID] = [
  createUuid(),
  createUuid(),
  createUuid(),
  createUuid(),
  createUuid(),
];
const FREE_ACCOUNT = buildAccount({ trialEndsAt: HARNESS_NOW });

/** A shared project with the colleague's task, comment and file, in which the test user has `role`. */
function setUpSharedProject(role: ProjectRole, overrides: Partial<Project> = {}, account = buildAccount()) {
  const project = buildProject({
    id: PROJECT_ID,
    ownerId: role === 'owner' ? TEST_USER_ID : COLLEAGUE_ID,
    shared: true,
    memberIds: [TEST_USER_ID, COLLEAGUE_ID],
    members: [{ userId: TEST_USER_ID, displayName: 'Ada', email: 'ada@example.com', role }],
    ...overrides,
  });
  const createChildFields = (id: string) => ({
    ...createSyncMetadata(id, PROJECT_ID, TEST_CREATED_AT),
    taskId: TASK_ID,
  });
  const file = { fileName: 'a.pdf', mime: 'application/pdf', sizeBytes: 1, uploadState: 'uploaded' } as const;
  return createChangeHarness(
    { entity: 'account', record: account },
    { entity: 'project', record: project },
    { entity: 'task', record: buildTask({ id: TASK_ID, projectId: PROJECT_ID, createdById: COLLEAGUE_ID }) },
    { entity: 'comment', record: { ...createChildFields(COMMENT_ID), body: 'Sent', authorId: COLLEAGUE_ID } },
    { entity: 'attachment', record: { ...createChildFields(ATTACHMENT_ID), ...file, commentId: COMMENT_ID } },
  );
}

const ADD_TASK = draftCreation('task', createUuid(), { name: 'Call', projectId: PROJECT_ID });
const EDIT_TASK = draftEdit('task', TASK_ID, { completedAt: HARNESS_NOW });
const ADD_COMMENT = draftCreation('comment', createUuid(), { taskId: TASK_ID, body: 'Thanks' });
const ADD_CHECKLIST_ITEM = draftCreation('checklistItem', createUuid(), { taskId: TASK_ID, name: 'Agenda' });

describe('roles', () => {
  it.each<[string, ChangeDraft, ProjectRole[]]>([
    ['add a comment', ADD_COMMENT, ['owner', 'editor', 'commenter']],
    ['add a task', ADD_TASK, ['owner', 'editor']],
    ['edit a task', EDIT_TASK, ['owner', 'editor']],
    ['delete a task', draftDeletion('task', TASK_ID), ['owner', 'editor']],
    ['add a checklist item', ADD_CHECKLIST_ITEM, ['owner', 'editor']],
    ['move another member’s task out', draftEdit('task', TASK_ID, { projectId: null }), ['owner']],
    ['rename the project', draftEdit('project', PROJECT_ID, { name: 'Renamed' }), ['owner']],
    ['archive the project', draftEdit('project', PROJECT_ID, { status: 'archived' }), ['owner']],
    ['delete the project', draftDeletion('project', PROJECT_ID), ['owner']],
    ['delete another member’s file', draftDeletion('attachment', ATTACHMENT_ID), ['owner']],
    ['delete another member’s comment', draftDeletion('comment', COMMENT_ID), []],
  ])('limits who may %s', (_description, draft, expectedRoles) => {
    const roles = ['owner', 'editor', 'commenter'] as const;

    const allowedRoles = roles.filter((role) => setUpSharedProject(role).applyDraft(draft) === 'accepted');

    expect(allowedRoles).toEqual(expectedRoles);
  });

  it('lets an editor move their own task out', () => {
    const { applyDraft } = setUpSharedProject('editor');
    applyDraft(ADD_TASK);

    expect(applyDraft(draftEdit('task', ADD_TASK.entityId, { projectId: null }))).toBe('accepted');
  });

  it('lets a commenter delete their own comment', () => {
    const { applyDraft } = setUpSharedProject('commenter');
    applyDraft(ADD_COMMENT);

    expect(applyDraft(draftDeletion('comment', ADD_COMMENT.entityId))).toBe('accepted');
  });
});

describe('a shared project and the free plan', () => {
  it('is read-only for an editor once the owner’s plan ends', () => {
    const { applyDraft } = setUpSharedProject('editor', { ownerPlanEndsAt: HARNESS_NOW });

    expect([applyDraft(EDIT_TASK), applyDraft(ADD_COMMENT)]).toEqual(['read_only', 'read_only']);
  });

  it('is read-only for an editor who is on the free plan', () => {
    const { applyDraft } = setUpSharedProject('editor', {}, FREE_ACCOUNT);

    expect([applyDraft(EDIT_TASK), applyDraft(ADD_COMMENT)]).toEqual(['read_only', 'read_only']);
  });

  it('stays writable for its owner', () => {
    const { applyDraft } = setUpSharedProject('owner', { ownerPlanEndsAt: HARNESS_NOW }, FREE_ACCOUNT);

    expect(applyDraft(EDIT_TASK)).toBe('accepted');
  });
});

describe('assignees', () => {
  it('accepts a member', () => {
    const { applyDraft } = setUpSharedProject('editor');

    expect(applyDraft(draftEdit('task', TASK_ID, { assigneeId: COLLEAGUE_ID }))).toBe('accepted');
  });

  it('refuses someone who is not a member', () => {
    const { applyDraft } = setUpSharedProject('editor');

    expect(applyDraft(draftEdit('task', TASK_ID, { assigneeId: createUuid() }))).toBe('invalid');
  });

  it('refuses an assignee in the Inbox', () => {
    const draft = draftCreation('task', createUuid(), { name: 'Call', assigneeId: TEST_USER_ID });

    expect(createChangeHarness().applyDraft(draft)).toBe('invalid');
  });
});

describe('the project limit', () => {
  const NEW_PROJECT = draftCreation('project', createUuid(), { name: 'Office move', color: 'teal' });

  /** A free user with the project `PROJECT_ID`, its task, and `otherActiveCount` more active projects. */
  function setUpProjects(otherActiveCount: number, overrides: Partial<Project> = {}, account = FREE_ACCOUNT) {
    const projects = [
      buildProject({ id: PROJECT_ID, ...overrides }),
      ...Array.from({ length: otherActiveCount }, () => buildProject()),
    ];
    return createChangeHarness(
      { entity: 'account', record: account },
      { entity: 'task', record: buildTask({ id: TASK_ID, projectId: PROJECT_ID }) },
      ...projects.map((record): EntityRecord => ({ entity: 'project', record })),
    );
  }

  it('refuses a fourth active project', () => {
    expect(setUpProjects(2).applyDraft(NEW_PROJECT)).toBe('project_limit');
  });

  it('does not apply during the trial', () => {
    expect(setUpProjects(2, {}, buildAccount()).applyDraft(NEW_PROJECT)).toBe('accepted');
  });

  it.each<Partial<Project>>([{ status: 'archived' }, { deleted: true }, { ownerId: COLLEAGUE_ID }])(
    'does not count a project with %j',
    (overrides) => {
      expect(setUpProjects(2, overrides).applyDraft(NEW_PROJECT)).toBe('accepted');
    },
  );

  it('refuses to unarchive a fourth', () => {
    const { applyDraft } = setUpProjects(3, { status: 'archived' });

    expect(applyDraft(draftEdit('project', PROJECT_ID, { status: 'active' }))).toBe('project_limit');
  });

  it('refuses to restore a fourth', () => {
    const { applyDraft } = setUpProjects(3, { deleted: true });

    expect(applyDraft(draftEdit('project', PROJECT_ID, { deleted: false }))).toBe('project_limit');
  });

  it('refuses a new task in a project while four are active', () => {
    expect(setUpProjects(3).applyDraft(ADD_TASK)).toBe('project_limit');
  });

  it('accepts a new task while three are active', () => {
    expect(setUpProjects(2).applyDraft(ADD_TASK)).toBe('accepted');
  });

  it('accepts completing a task and archiving a project while five are active', () => {
    const { applyDraft } = setUpProjects(4);
    const archiving = draftEdit('project', PROJECT_ID, { status: 'archived' });

    expect([applyDraft(EDIT_TASK), applyDraft(archiving)]).toEqual(['accepted', 'accepted']);
  });

  it('refuses a new task in a project that the user archived', () => {
    const { applyDraft } = setUpProjects(3);
    applyDraft(draftEdit('project', PROJECT_ID, { status: 'archived', isArchivedByPlanLimit: true }));

    expect(applyDraft(ADD_TASK)).toBe('project_limit');
  });

  it('accepts the tasks of a project that an import created archived', () => {
    const { applyDraft } = setUpProjects(3, { status: 'archived', isArchivedByPlanLimit: true });

    expect(applyDraft(ADD_TASK)).toBe('accepted');
  });

  it('refuses to move an existing task into a project that an import created archived', () => {
    const { applyDraft } = setUpProjects(3, { status: 'archived', isArchivedByPlanLimit: true });
    const taskId = createUuid();
    applyDraft(draftCreation('task', taskId, { name: 'Call supplier' }));

    expect(applyDraft(draftEdit('task', taskId, { projectId: PROJECT_ID }))).toBe('project_limit');
  });
});

describe('team templates', () => {
  const [TEAM_ID, TEMPLATE_ID] = [createUuid(), createUuid()];
  const NEW_TEMPLATE = draftCreation('template', createUuid(), { name: 'Onboarding', teamId: TEAM_ID });

  /** A team with the colleague's template. */
  function setUpTeam(overrides: Partial<NonNullable<Account['team']>> = {}) {
    const team = { id: TEAM_ID, ownerId: COLLEAGUE_ID, ownerName: 'Grace', planEndsAt: null, ...overrides };
    const metadata = createSyncMetadata(TEMPLATE_ID, TEAM_ID, TEST_CREATED_AT);
    return createChangeHarness(
      { entity: 'account', record: buildAccount({ team }) },
      {
        entity: 'template',
        record: { ...metadata, name: 'Launch', tasks: [], teamId: TEAM_ID, accountId: createUuid() },
      },
    );
  }

  it('stores a member’s template in the team’s scope', () => {
    const { applyDraft, getRecord } = setUpTeam();

    applyDraft(NEW_TEMPLATE);

    expect(getRecord('template', NEW_TEMPLATE.entityId)).toMatchObject({
      scopeId: TEAM_ID,
      accountId: TEST_ACCOUNT_ID,
    });
  });

  it('requires the team plan', () => {
    expect(setUpTeam({ planEndsAt: HARNESS_NOW }).applyDraft(NEW_TEMPLATE)).toBe('plan_required');
  });

  it('refuses another team’s id', () => {
    expect(setUpTeam({ id: createUuid() }).applyDraft(NEW_TEMPLATE)).toBe('not_found');
  });

  it('refuses a member’s change to another member’s template', () => {
    expect(setUpTeam().applyDraft(draftDeletion('template', TEMPLATE_ID))).toBe('read_only');
  });

  it('lets the team’s owner delete a member’s template', () => {
    expect(setUpTeam({ ownerId: TEST_USER_ID }).applyDraft(draftDeletion('template', TEMPLATE_ID))).toBe('accepted');
  });

  it('does not let the team’s owner make a member’s template private', () => {
    const { applyDraft } = setUpTeam({ ownerId: TEST_USER_ID });

    expect(applyDraft(draftEdit('template', TEMPLATE_ID, { teamId: null }))).toBe('read_only');
  });
});
