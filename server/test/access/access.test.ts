import { randomUUID } from 'node:crypto';

import type { Response } from 'supertest';
import { beforeAll, describe, expect, it } from 'vitest';

import openApiDocument from '../../openapi.json';
import { pullRecords } from '../support/sync';
import { setUpTestServer } from '../support/testServer';
import { CHANGE_TABLE } from './changeTable';
import {
  type AccessFixture,
  CALLER_NAMES,
  type Caller,
  type CallerName,
  createAccessFixture,
  PRIVATE_MARKER,
  SHARED_MARKER,
} from './fixture';
import { ROUTE_TABLE } from './routeTable';

const server = setUpTestServer();

/** Each `describe` block starts with a new one. */
let sharedFixture: AccessFixture;
async function resetSharedFixture() {
  sharedFixture = await createAccessFixture(server);
}

function listForbiddenTexts(callerName: CallerName, { owner }: AccessFixture): string[] {
  if (callerName === 'owner') return [];
  const privateTexts = [PRIVATE_MARKER, owner.emailInAddress];
  const isMember = callerName === 'editor' || callerName === 'commenter';
  return isMember ? privateTexts : [...privateTexts, SHARED_MARKER, owner.email];
}

/** The owner calls last, because a success can remove the resource. No response may disclose what is not shared. */
async function callAsEveryone(fixture: AccessFixture, send: (caller: Caller) => PromiseLike<Response>) {
  const responses: Response[] = [];
  for (const callerName of [...CALLER_NAMES].reverse()) {
    const response = await send(fixture.callers[callerName]);
    const disclosedTexts = listForbiddenTexts(callerName, fixture).filter((text) => response.text?.includes(text));
    expect(disclosedTexts, `disclosed to ${callerName}`).toEqual([]);
    responses.unshift(response);
  }
  return responses;
}

describe('routes', () => {
  beforeAll(resetSharedFixture);

  it('has a row for every operation in openapi.json', () => {
    const operations = Object.entries(openApiDocument.paths).flatMap(([path, methods]) =>
      Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
    );

    expect(Object.keys(ROUTE_TABLE).sort()).toEqual(operations.sort());
  });

  it.each(Object.entries(ROUTE_TABLE))('%s', async (operation, row) => {
    const { expected, send, getPathValues, getQuery, getBody } = row;
    const fixture = row.isDestructive ? await createAccessFixture(server) : sharedFixture;
    const [methodName = '', pathTemplate = ''] = operation.split(' ');
    const method = methodName.toLowerCase() as 'get' | 'post' | 'put' | 'patch' | 'delete';
    const pathValues = (await getPathValues?.(fixture)) ?? [];
    const path = pathValues.reduce((result, value) => result.replace(/\{\w+\}/, value), pathTemplate);

    const responses = await callAsEveryone(
      fixture,
      (caller) =>
        send?.(caller, fixture) ??
        caller.api[method](path)
          .query(getQuery?.(fixture) ?? {})
          .send(getBody?.(fixture)),
    );

    expect(responses.map((response) => response.status)).toEqual(expected);
  });
});

describe.each(Object.entries(CHANGE_TABLE))('a pushed %s', (_entity, rows) => {
  beforeAll(resetSharedFixture);

  it.each(rows)('%s', async (action, expected, createDraft) => {
    const fixture = /^(delete|move)/.test(action) ? await createAccessFixture(server) : sharedFixture;
    const createdAt = server.dependencies.clock.now();

    const responses = await callAsEveryone(fixture, ({ api }) =>
      api.post('/sync/push').send({ clientId: randomUUID(), changes: [{ id: 1, createdAt, ...createDraft(fixture) }] }),
    );

    const outcomes = responses.map(({ ok, body }) => (ok ? (body.rejections[0]?.code ?? 'accepted') : body.code));
    expect(outcomes).toEqual([...expected, 'unauthorized']);
  });
});

describe('a pull', () => {
  beforeAll(resetSharedFixture);

  const NO_RECORDS = {
    projects: 0,
    tasks: 0,
    checklistItems: 0,
    comments: 0,
    attachments: 0,
    templates: 0,
    categories: 0,
    labels: 0,
  };
  const SHARED_RECORDS = {
    ...NO_RECORDS,
    projects: 1,
    tasks: 1,
    checklistItems: 1,
    comments: 2,
    attachments: 1,
    templates: 1,
  };

  it.each([
    ['owner', { ...SHARED_RECORDS, projects: 2, tasks: 2, templates: 2, categories: 1, labels: 1 }],
    ['editor', SHARED_RECORDS],
    ['commenter', SHARED_RECORDS],
    ['removedMember', NO_RECORDS],
    ['stranger', NO_RECORDS],
  ] as const)(
    'gives the %s their own user and account, and only what is shared',
    async (callerName, expectedCounts) => {
      const records = await pullRecords(sharedFixture.callers[callerName]);

      const counts = Object.fromEntries(Object.entries(records).map(([collection, list]) => [collection, list.length]));
      expect(counts).toEqual({ users: 1, accounts: 1, ...expectedCounts });
    },
  );
});
