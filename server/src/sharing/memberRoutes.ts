import { idSchema, memberRoleSchema } from '@daymark/domain';
import { z } from 'zod';

import { runInTransaction } from '../database/transaction';
import { defineRoute, type Route } from '../http/defineRoute';
import { grantScopeAccess } from '../sync/membership';
import { assertPlanAllowsRole, assertProjectOwner, lockOwnedProject, lockProject } from './authorization';
import { removeProjectMember, requireNonOwnerMember, transferProject } from './members';
import { enqueueRemovalMail } from './removalMail';
import { idParamsSchema } from './schemas';
import { shareProjectWithTeam, stopSharingWithTeam } from './teamSharing';

const memberParamsSchema = idParamsSchema.extend({ userId: idSchema });

export const PROJECT_OWNER_ERRORS = {
  403: '`owner_required`: the caller is a member but not the owner',
  404: '`not_found`: the project does not exist or is not shared with the caller',
};

export const memberRoutes: Route[] = [
  defineRoute({
    method: 'patch',
    path: '/projects/:id/members/:userId',
    summary: "Change a member's role",
    auth: 'user',
    params: memberParamsSchema,
    body: z.object({ role: memberRoleSchema }),
    errors: { ...PROJECT_OWNER_ERRORS, 402: '`plan_required`', 409: '`is_owner`' },
    handle: ({ params, body: { role }, session }, dependencies) =>
      runInTransaction(dependencies, async (transaction) => {
        const project = await lockOwnedProject(transaction, session.userId, params.id);
        requireNonOwnerMember(project, params.userId);
        await assertPlanAllowsRole(transaction, session.userId, role);
        await grantScopeAccess(transaction, [{ scopeId: project.id, userId: params.userId, role }]);
      }),
  }),
  defineRoute({
    method: 'delete',
    path: '/projects/:id/members/:userId',
    summary: 'Remove a member, or leave the project',
    auth: 'user',
    params: memberParamsSchema,
    query: z.object({ assigneeId: idSchema.optional().describe('Takes the open tasks. Ignored when a member leaves') }),
    errors: { ...PROJECT_OWNER_ERRORS, 409: '`is_owner`: the owner transfers the project before leaving' },
    handle: ({ params, query, session }, dependencies) =>
      runInTransaction(dependencies, async (transaction) => {
        const project = await lockProject(transaction, session.userId, params.id);
        const isLeaving = params.userId === session.userId;
        if (!isLeaving) assertProjectOwner(project, session.userId);
        const assigneeId = isLeaving ? null : (query.assigneeId ?? null);
        await removeProjectMember(transaction, project, params.userId, { assigneeId, actorId: session.userId });
        await enqueueRemovalMail(transaction, {
          userId: params.userId,
          removerId: session.userId,
          projectName: project.name,
        });
      }),
  }),
  defineRoute({
    method: 'post',
    path: '/projects/:id/transfer',
    summary: 'Make a member the owner',
    auth: 'user',
    params: idParamsSchema,
    body: z.object({ userId: idSchema }),
    errors: { ...PROJECT_OWNER_ERRORS, 409: '`is_owner` or `member_on_free_plan`' },
    handle: ({ params, body, session }, dependencies) =>
      runInTransaction(dependencies, async (transaction) =>
        transferProject(transaction, await lockOwnedProject(transaction, session.userId, params.id), body.userId),
      ),
  }),
  defineRoute({
    method: 'put',
    path: '/projects/:id/team-sharing',
    summary: 'Share a project with the whole team, or stop adding new team members to it',
    auth: 'user',
    params: idParamsSchema,
    body: z.object({ isSharedWithTeam: z.boolean() }),
    errors: { ...PROJECT_OWNER_ERRORS, 402: '`plan_required`' },
    handle: ({ params, body, session }, dependencies) =>
      runInTransaction(dependencies, (transaction) =>
        body.isSharedWithTeam
          ? shareProjectWithTeam(transaction, session.userId, params.id)
          : stopSharingWithTeam(transaction, session.userId, params.id),
      ),
  }),
];
