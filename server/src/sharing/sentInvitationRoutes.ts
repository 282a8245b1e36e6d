import { emailSchema, memberRoleSchema } from '@daymark/domain';
import { z } from 'zod';

import { runInTransaction } from '../database/transaction';
import { defineRoute, type Route } from '../http/defineRoute';
import { assertProjectOwner, requireProject } from './authorization';
import { PROJECT_OWNER_ERRORS } from './memberRoutes';
import { idParamsSchema, sentInvitationSchema } from './schemas';
import {
  inviteToProject,
  inviteToTeam,
  listSentInvitations,
  resendInvitation,
  sendWithinRateLimit,
  withdrawInvitation,
} from './sentInvitations';

const SEND_ERRORS = {
  402: '`plan_required`',
  409: '`already_member` (also the caller), `already_invited`, or for a team `seats_full`',
  429: '`rate_limited`: more than 200 invitations in a day',
};

export const sentInvitationRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/projects/:id/invitations',
    summary: "List a project's unanswered invitations",
    auth: 'user',
    params: idParamsSchema,
    response: z.object({ invitations: z.array(sentInvitationSchema) }),
    errors: PROJECT_OWNER_ERRORS,
    async handle({ params, session }, dependencies) {
      assertProjectOwner(await requireProject(dependencies, session.userId, params.id), session.userId);
      return { invitations: await listSentInvitations(dependencies, params.id, dependencies.clock.now()) };
    },
  }),
  defineRoute({
    method: 'post',
    path: '/projects/:id/invitations',
    summary: 'Invite an address to a project',
    auth: 'user',
    params: idParamsSchema,
    body: z.object({ email: emailSchema, role: memberRoleSchema.default('editor') }),
    status: 201,
    response: sentInvitationSchema,
    errors: { ...PROJECT_OWNER_ERRORS, ...SEND_ERRORS },
    handle: ({ params, body, session }, dependencies) =>
      sendWithinRateLimit(dependencies, session.userId, (transaction) =>
        inviteToProject(transaction, session, { ...body, projectId: params.id }),
      ),
  }),
  defineRoute({
    method: 'post',
    path: '/team/invitations',
    summary: "Invite an address to a seat of the caller's team",
    auth: 'user',
    body: z.object({ email: emailSchema }),
    status: 201,
    response: sentInvitationSchema,
    errors: { ...SEND_ERRORS, 403: '`owner_required`' },
    handle: ({ body, session }, dependencies) =>
      sendWithinRateLimit(dependencies, session.userId, (transaction) =>
        inviteToTeam(transaction, session, body.email),
      ),
  }),
  defineRoute({
    method: 'post',
    path: '/invitations/:id/resend',
    summary: 'Replace an invitation with a new one',
    auth: 'user',
    params: idParamsSchema,
    status: 201,
    response: sentInvitationSchema,
    errors: { ...PROJECT_OWNER_ERRORS, ...SEND_ERRORS },
    handle: ({ params, session }, dependencies) =>
      sendWithinRateLimit(dependencies, session.userId, (transaction) =>
        resendInvitation(transaction, session, params.id),
      ),
  }),
  defineRoute({
    method: 'delete',
    path: '/invitations/:id',
    summary: 'Revoke an invitation',
    auth: 'user',
    params: idParamsSchema,
    errors: PROJECT_OWNER_ERRORS,
    async handle({ params, session }, dependencies) {
      await runInTransaction(dependencies, (transaction) =>
        withdrawInvitation(transaction, session, params.id, 'revoked'),
      );
    },
  }),
];
