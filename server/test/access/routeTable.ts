import { randomUUID } from 'node:crypto';

import { PAIRING_CODE_LENGTH } from '@daymark/domain';
import type { Response } from 'supertest';

import { createTestEmail } from '../support/users';
import type { AccessFixture, Caller } from './fixture';

/** The status for the owner, an editor, a comment-only member, a removed member, a stranger and a signed-out caller. */
type Statuses = [number, number, number, number, number, number];

interface RouteRow {
  expected: Statuses;
  /** A success removes something that other rows need, so the row gets its own fixture. */
  isDestructive?: boolean;
  /** Fills the path's parameters in order. */
  getPathValues?: (fixture: AccessFixture) => string[] | Promise<string[]>;
  getQuery?: (fixture: AccessFixture) => object;
  getBody?: (fixture: AccessFixture) => object;
  /** Replaces the JSON request. */
  send?: (caller: Caller, fixture: AccessFixture) => PromiseLike<Response>;
}

const forAnyone = (status: number): Statuses => [status, status, status, status, status, status];
const forAnyUser = (status: number): Statuses => [status, status, status, status, status, 401];
const forProjectOwner = (status: number): Statuses => [status, 403, 403, 404, 404, 401];
const forTeamOwner = (status: number): Statuses => [status, 403, 403, 402, 402, 401];

const getProjectPath = ({ projectId }: AccessFixture) => [projectId];
const getMemberPath = ({ projectId, targetMember }: AccessFixture) => [projectId, targetMember.id];
const getInvitationPath = ({ invitationId }: AccessFixture) => [invitationId];
const getInvitationReference = ({ invitationId }: AccessFixture) => ({ invitationId });
const getNewAddress = () => ({ email: createTestEmail() });
const PASSWORD = 'not the password';

/** Pairs a new watch with the owner's account. */
async function getWatchPath({ owner }: AccessFixture): Promise<string[]> {
  const { code } = (await owner.api.post('/watch/pairings').send({}).expect(201)).body;
  return [(await owner.api.post('/watch/devices').send({ code }).expect(201)).body.id];
}

/** Every operation of `openapi.json`. Where a route names a resource, it is the owner's. */
export const ROUTE_TABLE: Record<string, RouteRow> = {
  'GET /health': { expected: forAnyone(200) },
  'GET /ready': { expected: forAnyone(200) },

  'POST /auth/register': {
    expected: forAnyone(409),
    getBody: ({ owner }) => ({ email: owner.email, password: PASSWORD, displayName: 'Eve', timeZone: 'UTC' }),
  },
  'POST /auth/login': {
    expected: forAnyone(401),
    getBody: ({ owner }) => ({ email: owner.email, password: PASSWORD }),
  },
  'POST /auth/google': { expected: forAnyone(401), getBody: () => ({ idToken: 'unsigned' }) },
  'POST /auth/reset': { expected: forAnyone(204), getBody: getNewAddress },
  'POST /auth/reset/confirm': {
    expected: forAnyone(400),
    getBody: ({ owner }) => ({ email: owner.email, code: 'AAAAAAAA', password: PASSWORD }),
  },
  'POST /auth/logout': { expected: forAnyUser(204), isDestructive: true },
  'POST /auth/verify': { expected: forAnyUser(400), getBody: () => ({ code: 'AAAAAAAA' }) },
  'POST /auth/verify/resend': { expected: forAnyUser(204) },

  'GET /account': { expected: forAnyUser(200) },
  'DELETE /account': { expected: forAnyUser(204), isDestructive: true },
  'POST /account/email-in/rotate': { expected: forAnyUser(200), isDestructive: true },
  'GET /billing/plans': { expected: forAnyUser(200) },
  'GET /billing/status': { expected: forAnyUser(200) },
  'POST /billing/receipts': { expected: forAnyUser(402), getBody: () => ({ receipt: 'unissued' }) },

  'POST /sync/push': { expected: forAnyUser(200), getBody: () => ({ clientId: randomUUID(), changes: [] }) },
  'GET /sync/pull': { expected: forAnyUser(200), getQuery: () => ({ clientId: randomUUID() }) },

  // A file belongs to a comment, and only that comment's author may add one.
  'POST /files': {
    expected: [201, 403, 403, 404, 404, 401],
    send: ({ api }, { commentId }) =>
      api.post('/files').field({ attachmentId: randomUUID(), commentId }).attach('file', Buffer.from('a'), 'a.txt'),
  },
  'GET /files/{attachmentId}': {
    expected: [200, 200, 200, 404, 404, 401],
    getPathValues: ({ attachmentId }) => [attachmentId],
  },

  'GET /projects/{id}/invitations': { expected: forProjectOwner(200), getPathValues: getProjectPath },
  'POST /projects/{id}/invitations': {
    expected: forProjectOwner(201),
    getPathValues: getProjectPath,
    getBody: getNewAddress,
  },
  'PATCH /projects/{id}/members/{userId}': {
    expected: forProjectOwner(204),
    getPathValues: getMemberPath,
    getBody: () => ({ role: 'commenter' }),
  },
  'DELETE /projects/{id}/members/{userId}': {
    expected: forProjectOwner(204),
    isDestructive: true,
    getPathValues: getMemberPath,
  },
  'POST /projects/{id}/transfer': {
    expected: forProjectOwner(204),
    isDestructive: true,
    getPathValues: getProjectPath,
    getBody: ({ targetMember }) => ({ userId: targetMember.id }),
  },
  'PUT /projects/{id}/team-sharing': {
    expected: forProjectOwner(204),
    getPathValues: getProjectPath,
    getBody: () => ({ isSharedWithTeam: true }),
  },

  'POST /invitations/{id}/resend': {
    expected: forProjectOwner(201),
    isDestructive: true,
    getPathValues: getInvitationPath,
  },
  'DELETE /invitations/{id}': { expected: forProjectOwner(204), isDestructive: true, getPathValues: getInvitationPath },
  'GET /invitations': { expected: forAnyUser(200) },
  // The invitation is addressed to none of the callers, and none has its code.
  'POST /invitations/accept': { expected: forAnyUser(404), getBody: getInvitationReference },
  'POST /invitations/decline': { expected: forAnyUser(404), getBody: getInvitationReference },
  'POST /invitations/lookup': { expected: forAnyUser(404), getBody: () => ({ code: 'AAAAAAAAAAAA' }) },
  'GET /join': { expected: forAnyone(404), getQuery: () => ({ code: 'AAAAAAAAAAAA' }) },

  'GET /team': { expected: [200, 200, 200, 402, 402, 401] },
  'POST /team/invitations': { expected: forTeamOwner(201), getBody: getNewAddress },
  'DELETE /team/members/{userId}': {
    expected: forTeamOwner(204),
    isDestructive: true,
    getPathValues: ({ targetMember }) => [targetMember.id],
  },
  'PUT /team/seats': { expected: forTeamOwner(204), getBody: () => ({ seats: 12 }) },
  'POST /team/support': { expected: forTeamOwner(204), getBody: () => ({ subject: 'Invoice', message: 'Hello' }) },
  'GET /reports': { expected: [200, 200, 200, 402, 402, 401], getQuery: ({ projectId }) => ({ projectId }) },

  'POST /push-tokens': { expected: forAnyUser(204), getBody: () => ({ token: randomUUID() }) },
  'DELETE /push-tokens': { expected: forAnyUser(204) },

  'POST /watch/pairings': { expected: forAnyone(201), getBody: () => ({}) },
  'POST /watch/pairings/token': { expected: forAnyone(404), getBody: () => ({ secret: 'unissued' }) },
  'POST /watch/devices': { expected: forAnyUser(404), getBody: () => ({ code: 'A'.repeat(PAIRING_CODE_LENGTH) }) },
  'GET /watch/devices': { expected: forAnyUser(200) },
  'DELETE /watch/devices/{id}': { expected: [204, 404, 404, 404, 404, 401], getPathValues: getWatchPath },
  'GET /watch/today': { expected: forAnyUser(200) },
  'POST /watch/tasks': { expected: forAnyUser(201), getBody: () => ({ id: randomUUID(), text: 'Call the bank' }) },
  'POST /watch/tasks/{id}/complete': {
    expected: [200, 200, 403, 404, 404, 401],
    getPathValues: ({ taskId }) => [taskId],
    getBody: () => ({}),
  },
};
