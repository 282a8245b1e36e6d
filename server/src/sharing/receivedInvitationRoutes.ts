import { INVITATION_ERROR_MESSAGES, invitationCodeSchema } from '@daymark/domain';
import { z } from 'zod';

import { runInTransaction } from '../database/transaction';
import { defineRoute, type Route } from '../http/defineRoute';
import { ApiError } from '../http/errors';
import { renderPage } from '../mail/layout';
import { createInvitationPage } from './invitationContent';
import {
  acceptInvitation,
  closeInvitation,
  hasCode,
  listReceivedInvitations,
  requireOpenInvitation,
} from './receivedInvitations';
import { invitationReferenceSchema, receivedInvitationSchema } from './schemas';

const INVITATION_ERRORS = {
  404: '`not_found`',
  410: '`invitation_expired`, `invitation_used`, `invitation_declined`, `invitation_revoked` or `invitation_replaced`',
};

export const receivedInvitationRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/invitations',
    summary: "List the open invitations to the caller's verified address",
    auth: 'user',
    response: z.object({ invitations: z.array(receivedInvitationSchema) }),
    handle: async ({ session }, dependencies) => ({
      invitations: await listReceivedInvitations(dependencies, session.userId, dependencies.clock.now()),
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/invitations/lookup',
    summary: 'Describe the invitation that has a code',
    auth: 'user',
    isRateLimited: true,
    body: z.object({ code: invitationCodeSchema }),
    response: receivedInvitationSchema,
    errors: INVITATION_ERRORS,
    handle: ({ body }, dependencies) =>
      requireOpenInvitation(dependencies, hasCode(body.code), dependencies.clock.now()),
  }),
  defineRoute({
    method: 'post',
    path: '/invitations/accept',
    summary: 'Accept an invitation',
    auth: 'user',
    isRateLimited: true,
    body: invitationReferenceSchema,
    response: receivedInvitationSchema,
    errors: { ...INVITATION_ERRORS, 409: '`already_member`, `already_in_team`, `team_inactive` or `seats_full`' },
    handle: ({ body, session }, dependencies) =>
      runInTransaction(dependencies, (transaction) => acceptInvitation(transaction, session, body)),
  }),
  defineRoute({
    method: 'post',
    path: '/invitations/decline',
    summary: 'Decline an invitation',
    auth: 'user',
    isRateLimited: true,
    body: invitationReferenceSchema,
    errors: INVITATION_ERRORS,
    async handle({ body, session }, dependencies) {
      await runInTransaction(dependencies, (transaction) =>
        closeInvitation(transaction, session.userId, body, 'declined'),
      );
    },
  }),
  defineRoute({
    method: 'get',
    path: '/join',
    summary: "The page behind an invitation's link. It changes nothing, because mail scanners open links",
    auth: 'none',
    isRateLimited: true,
    query: z.object({ code: z.string().default('') }),
    responseContentType: 'text/html',
    errors: INVITATION_ERRORS,
    async handle({ query, response }, dependencies) {
      const code = invitationCodeSchema.safeParse(query.code).data ?? '';
      response.set('Cache-Control', 'no-store');
      try {
        const invitation = await requireOpenInvitation(dependencies, hasCode(code), dependencies.clock.now());
        response.send(renderPage(createInvitationPage(invitation, code)));
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        const paragraphs = [INVITATION_ERROR_MESSAGES[error.code] ?? ''];
        response.status(error.status).send(renderPage({ heading: 'This invitation can’t be used', paragraphs }));
      }
    },
  }),
];
