import { describe, expect, it, vi } from 'vitest';

import { createProject } from '../test/support/sync';
import { setUpTestServer, startTestServer } from '../test/support/testServer';
import { createTestEmail, logIn, registerUser, TEST_PASSWORD } from '../test/support/users';
import { users } from './auth/tables';
import { createLogger } from './logger';

const logLines: string[] = [];
const server = setUpTestServer({
  logger: createLogger('debug', { write: (line) => logLines.push(line) }),
  environment: { AUTH_REQUESTS_PER_MINUTE: '10', TRUSTED_PROXIES: 'loopback' },
});

function requestReset(clientAddress: string) {
  return server.api.post('/auth/reset').set('x-forwarded-for', clientAddress).send({ email: createTestEmail() });
}

describe('errors', () => {
  it('answers an unknown route with not_found', async () => {
    expect(await server.api.get('/unknown')).toMatchObject({ status: 404, body: { code: 'not_found' } });
  });

  it('answers malformed JSON with invalid', async () => {
    const response = await server.api.post('/auth/login').type('json').send('{"email":');

    expect(response).toMatchObject({ status: 400, body: { code: 'invalid' } });
  });

  it('answers an oversized body with payload_too_large', async () => {
    const response = await logIn(server, createTestEmail(), 'a'.repeat(200_000));

    expect(response).toMatchObject({ status: 413, body: { code: 'payload_too_large' } });
  });

  it('answers a request without a session with unauthorized', async () => {
    expect(await server.api.get('/account')).toMatchObject({ status: 401, body: { code: 'unauthorized' } });
  });
});

describe('the limit for an IP address', () => {
  it('refuses the request after the limit, with Retry-After', async () => {
    await Promise.all(Array.from({ length: 10 }, () => requestReset('192.0.2.1').expect(204)));

    const response = await requestReset('192.0.2.1');

    expect(response).toMatchObject({ status: 429, headers: { 'retry-after': expect.stringMatching(/^\d+$/) } });
  });

  it('counts the clients behind a trusted proxy separately', async () => {
    await Promise.all(Array.from({ length: 11 }, () => requestReset('192.0.2.2')));

    expect((await requestReset('192.0.2.3')).status).toBe(204);
  });
});

describe('logs', () => {
  it('repeats the caller’s request id in the response and the log', async () => {
    const response = await server.api.get('/account').set('x-request-id', 'request-17');

    expect(response.headers['x-request-id']).toBe('request-17');
    await vi.waitFor(() => expect(logLines.join('')).toContain('"requestId":"request-17"'));
  });

  it('holds no password, token, address or user’s text', async () => {
    const user = await registerUser(server);
    await createProject(user, { name: 'Confidential merger' });
    await server.runDueJobs();

    expect(logLines.join('')).not.toMatch(new RegExp(`${TEST_PASSWORD}|${user.token}|${user.email}|Confidential`));
  });

  it('omits the parameters of a failed query', async () => {
    const { db, logger, clock } = server.dependencies;
    const row = { id: 'not a uuid', email: 'private@example.com', emailInToken: 'a', createdAt: clock.now() };

    logger.error(
      {
        err: await db
          .insert(users)
          .values(row)
          .catch((error: unknown) => error),
      },
      'Request failed',
    );

    expect(logLines.at(-1)).toContain('"code":"22P02"');
    expect(logLines.at(-1)).not.toContain('private@example.com');
  });
});

describe('operation', () => {
  it('reports readiness while the database answers', async () => {
    expect(await server.api.get('/ready')).toMatchObject({ status: 200, body: { status: 'ok' } });
  });

  it('reports no readiness while the database fails', async () => {
    vi.spyOn(server.dependencies.pool, 'query').mockRejectedValueOnce(new Error('Connection refused'));

    expect(await server.api.get('/ready')).toMatchObject({ status: 503, body: { code: 'not_ready' } });
  });

  it('finishes a running request before it shuts down', async () => {
    const closingServer = await startTestServer();
    const { pool } = closingServer.dependencies;
    const closed = new Promise((resolve) => pool.once('acquire', () => resolve(closingServer.close())));

    const response = await logIn(closingServer, createTestEmail());

    expect(response.body.code).toBe('invalid_credentials');
    await closed;
  });
});
