import { describe, expect, it } from 'vitest';

import { setUpTestServer } from '../../test/support/testServer';
import { seedDevelopmentData } from '.';

const server = setUpTestServer();

async function pullAs(email: string) {
  await seedDevelopmentData(server.dependencies);
  const { body: session } = await server.api.post('/auth/login').send({ email, password: 'daymark-dev' });
  const { body } = await server.api
    .get(`/sync/pull?clientId=${crypto.randomUUID()}`)
    .auth(session.token, { type: 'bearer' });
  return body.records;
}

describe('seedDevelopmentData', () => {
  it('gives the team owner eight projects and a team of ten', async () => {
    const { projects, accounts } = await pullAs('maya@daymark.test');

    expect([projects.length, accounts[0].plan, accounts[0].memberIds.length]).toEqual([8, 'team', 10]);
  });

  it('leaves the free user at the project limit', async () => {
    const { projects, accounts } = await pullAs('finn@daymark.test');

    const activeProjects = projects.filter((project: { status: string }) => project.status === 'active');
    expect([accounts[0].plan, activeProjects.length]).toEqual(['free', 3]);
  });
});
