import { randomUUID } from 'node:crypto';

import type { ChangeDraft, User } from '@daymark/domain';

import type { ServerHost } from './serverHost';

const TEST_PASSWORD = 'correct horse battery';

/** The real server on its own database, with a clock that runs from `startTime`. */
export async function startTestServer(host: ServerHost, startTime: string) {
  const { url, previewUrl, inboundSmtpPort } = await host.sendRequest({ action: 'start', startTime });
  let clockOffsetMs = Date.parse(startTime) - Date.now();
  let seededLogins: { email: string; password: string }[] | undefined;

  const getNow = () => new Date(Date.now() + clockOffsetMs).toISOString();

  /** Resolves to the JSON response, and throws for a status other than 2xx. */
  async function callApi(method: string, route: string, body?: object, token?: string) {
    const response = await fetch(`${url}${route}`, {
      method,
      headers: { 'Content-Type': 'application/json', ...(token && { Authorization: `Bearer ${token}` }) },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${route} returned ${response.status}: ${text}`);
    return text === '' ? undefined : JSON.parse(text);
  }

  function createTestUser({ token, user }: { token: string; user: User }, password: string) {
    return {
      ...user,
      token,
      password,
      callApi: (method: string, route: string, body?: object) => callApi(method, route, body, token),
      /** Pushes as another device of the user would, and throws for a rejection. */
      async pushChanges(drafts: ChangeDraft[]) {
        const changes = drafts.map((draft, index) => ({ ...draft, id: index + 1, createdAt: getNow() }));
        const { rejections } = await callApi('POST', '/sync/push', { clientId: randomUUID(), changes }, token);
        if (rejections.length > 0) throw new Error(`The push was rejected: ${JSON.stringify(rejections)}`);
      },
      pullRecords: async () => (await callApi('GET', `/sync/pull?clientId=${randomUUID()}`, undefined, token)).records,
    };
  }

  return {
    url: url as string,
    previewUrl: previewUrl as string,
    inboundSmtpPort: inboundSmtpPort as number,
    getNow,
    callApi,
    /** Devices opened afterwards start at the new time. */
    async setTime(now: string) {
      await callApi('POST', '/dev/clock', { now });
      clockOffsetMs = Date.parse(now) - Date.now();
    },
    async registerUser({ email = 'ada@example.com', displayName = 'Ada Moreno' } = {}) {
      const credentials = { email, password: TEST_PASSWORD, displayName, timeZone: 'Europe/London' };
      return createTestUser(await callApi('POST', '/auth/register', credentials), TEST_PASSWORD);
    },
    /** Loads the development seed on first use. `name` is the part of a test login's address before the `@`. */
    async getSeededUser(name: string) {
      seededLogins ??= await host.sendRequest({ action: 'seed' });
      const { email: firstEmail, password } = seededLogins?.[0] ?? { email: '', password: '' };
      const email = firstEmail.replace(/^[^@]+/, name);
      return createTestUser(await callApi('POST', '/auth/login', { email, password }), password);
    },
    listMails: async (to: string) => (await callApi('GET', `/dev/mails?to=${encodeURIComponent(to)}`)).mails,
    stop: () => host.sendRequest({ action: 'stop' }),
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestUser = Awaited<ReturnType<TestServer['registerUser']>>;
