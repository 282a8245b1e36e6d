import { ENTITIES, ENTITY_NAMES } from '@daymark/domain';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';

import openApiDocument from '../openapi.json';
import { errorBodySchema } from '../src/http/errors';
import { pullResponseSchema } from '../src/sync/schemas';
import { createComment } from './support/files';
import { type ArbitraryContext, createValue, type JsonSchema, TIME_ZONE_VALUES } from './support/requestArbitraries';
import { createTeam } from './support/sharing';
import { addProjectMember, createProject, createSyncClient, createTask } from './support/sync';
import { setUpTestServer } from './support/testServer';

interface Operation {
  parameters?: { in: string; name: string; schema: JsonSchema }[];
  requestBody?: { content: Record<string, { schema: JsonSchema }> };
}

const SEED = 20_270_111;
const RUNS_PER_ROUTE = 40;
const TIMEOUT_MS = 120_000;

const server = setUpTestServer();
const schemasByName: Record<string, unknown> = openApiDocument.components.schemas;
const operations = Object.entries(openApiDocument.paths).flatMap(([path, operationsByMethod]) =>
  Object.entries(operationsByMethod).map(([method, operation]) => ({
    method: method.toUpperCase(),
    path,
    ...(operation as Operation),
  })),
);

/** A team owner with a shared project, so that few routes refuse for lack of a plan or of records. */
async function setUpWorkspace() {
  const { owner, member } = await createTeam(server);
  const projectId = await createProject(owner);
  await addProjectMember(server, projectId, member);
  const taskId = await createTask(owner, { projectId });
  const commentId = await createComment(owner, projectId);
  const context: ArbitraryContext = {
    resolveReference: (reference) => schemasByName[reference.split('/').at(-1) ?? ''] as JsonSchema,
    knownIds: [projectId, taskId, commentId, owner.id, owner.accountId, member.id],
    knownValues: {
      userId: [member.id, owner.id],
      projectId: [projectId],
      taskId: [taskId],
      commentId: [commentId],
      email: [member.email, 'new@example.com'],
      timeZone: TIME_ZONE_VALUES,
      timeoutSeconds: [0],
    },
  };
  return { owner, context };
}

/** `encodeURIComponent` throws for a lone surrogate, which UTF-8 cannot represent. */
function toText(value: unknown): string {
  return Buffer.from(typeof value === 'string' ? value : (JSON.stringify(value) ?? '')).toString();
}

function createUrl(path: string, parameters: Operation['parameters'] = [], context: ArbitraryContext) {
  return fc.tuple(...parameters.map(({ name, schema }) => createValue(schema, context, name))).map((values) => {
    const url = new URL(server.url);
    let pathname = path;
    parameters.forEach(({ in: location, name }, index) => {
      const value = values[index];
      if (location === 'path') pathname = pathname.replace(`{${name}}`, encodeURIComponent(toText(value)));
      else if (value !== undefined) url.searchParams.set(name, toText(value));
    });
    return Object.assign(url, { pathname }).href;
  });
}

function encodeForm(fields: unknown): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields ?? {})) {
    if (name === 'file') form.set(name, new Blob([toText(value)]), toText(value));
    else form.set(name, toText(value));
  }
  return form;
}

/** The described body, a truncated one, or arbitrary bytes under one of several content types. */
function createBody({ requestBody }: Operation, context: ArbitraryContext): fc.Arbitrary<Blob | FormData | undefined> {
  const [type, content] = Object.entries(requestBody?.content ?? {})[0] ?? [];
  if (!content) return fc.constant(undefined);
  const value = createValue(content.schema, context);
  const types = fc.constantFrom(
    'application/json',
    'application/json; charset=koi8-r',
    'multipart/form-data; boundary=x',
    '',
  );
  return fc.oneof(
    {
      weight: 8,
      arbitrary: value.map((body) =>
        type === 'application/json' ? new Blob([JSON.stringify(body)], { type }) : encodeForm(body),
      ),
    },
    { weight: 1, arbitrary: value.map((body) => new Blob([toText(body).slice(0, -1)], { type })) },
    {
      weight: 1,
      arbitrary: fc.tuple(fc.uint8Array(), types).map(([bytes, otherType]) => new Blob([bytes], { type: otherType })),
    },
  );
}

describe('every route', { timeout: TIMEOUT_MS }, () => {
  const operationsWithInput = operations.filter(({ parameters, requestBody }) => parameters ?? requestBody);

  it.each(operationsWithInput)('answers malformed input to $method $path without a 5xx', async (operation) => {
    const { owner, context } = await setUpWorkspace();
    const { method, path, parameters } = operation;
    const headers = { authorization: `Bearer ${owner.token}` };

    await fc.assert(
      fc.asyncProperty(createUrl(path, parameters, context), createBody(operation, context), async (url, body) => {
        const response = await fetch(url, { method, headers, body });
        const text = await response.text();
        const isJson = response.headers.get('content-type')?.includes('json');
        expect(response.status, `${url} ${body instanceof Blob ? await body.text() : ''}`).toBeLessThan(500);
        if (!response.ok && isJson) errorBodySchema.parse(JSON.parse(text));
      }),
      { seed: SEED, numRuns: RUNS_PER_ROUTE, endOnFailure: true },
    );
  });
});

it('accepts or rejects any payload of any entity, and stores only valid records', { timeout: TIMEOUT_MS }, async () => {
  const { owner, context } = await setUpWorkspace();
  const client = createSyncClient(owner);
  const changes = ENTITY_NAMES.map((entity) => {
    const { properties = {} } = z.toJSONSchema(ENTITIES[entity].patchSchema, { io: 'input' }) as JsonSchema;
    const fields = Object.entries(properties).map(([name, schema]) => [name, createValue(schema, context, name)]);
    return fc.record({
      entity: fc.constant(entity),
      entityId: fc.oneof(fc.constantFrom(...context.knownIds), fc.uuid()),
      op: fc.constant('upsert' as const),
      payload: fc
        .subarray(fields, { maxLength: Math.min(4, fields.length) })
        .chain((entries) => fc.record(Object.fromEntries(entries))),
    });
  });

  await fc.assert(
    fc.asyncProperty(fc.array(fc.oneof(...changes), { minLength: 100, maxLength: 100 }), async (drafts) => {
      await client.push(...drafts);
      const page = await client.pull();
      expect(pullResponseSchema.safeParse(page).error).toBeUndefined();
    }),
    { seed: SEED, numRuns: RUNS_PER_ROUTE, endOnFailure: true },
  );
});
