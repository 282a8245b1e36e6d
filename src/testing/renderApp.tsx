import type { Account, ChangeDraft, EntityRecord, Project, Task, User } from '@daymark/domain';
import { TEST_ACCOUNT_ID, TEST_USER_ID } from '@daymark/domain/testing';
import { act, configure, render, screen, waitFor } from '@testing-library/react-native';

import { createMemoryApiServer, type MemoryApiServer } from '../../dev/apiServer';
import type { DevSettings } from '../../dev/settings';
import { TextTimePicker } from '../../dev/standIns/TextTimePicker';
import { createTestServices, type TestServices } from '../../dev/testServices';
import { App } from '../App';
import { getSessionStore } from '../store/session/sessionStore';

interface DeviceOptions {
  server?: MemoryApiServer;
  settings?: Partial<DevSettings>;
}

interface RenderAppOptions extends DeviceOptions {
  user?: Partial<User>;
  account?: Partial<Account>;
  /** The factories' defaults belong to the signed-in user. */
  projects?: Project[];
  tasks?: Task[];
  records?: EntityRecord[];
  /** Applied on the server as the user, after the records are stored. */
  drafts?: ChangeDraft[];
}

// The first render of a screen loads its modules, which takes seconds on a busy machine.
configure({ asyncUtilTimeout: 20_000 });

const devices: TestServices[] = [];

afterEach(() => {
  for (const services of devices.splice(0)) getSessionStore(services).store.getState().workspace?.close();
});

function createDevice(server: MemoryApiServer, settings?: Partial<DevSettings>): TestServices {
  const services = createTestServices({ fetch: server.fetch, TimePicker: TextTimePicker, settings });
  devices.push(services);
  return services;
}

async function renderInbox(services: TestServices): Promise<void> {
  render(<App services={services} />);
  await screen.findAllByText('Inbox');
}

/** Renders the whole app on its sign-in screen, against the in-memory server. */
export async function renderSignedOutApp({ server = createMemoryApiServer(), settings }: DeviceOptions = {}) {
  const services = createDevice(server, settings);
  render(<App services={services} />);
  await screen.findByRole('button', { name: 'Sign in' });
  return { server, services };
}

/** Renders the whole app on the Inbox, signed in as `TEST_USER_ID` with every record downloaded. */
export async function renderApp(options: RenderAppOptions = {}) {
  const { server = createMemoryApiServer(), projects = [], tasks = [], records = [], drafts = [] } = options;
  const session = server.registerUser(
    { id: TEST_USER_ID, accountId: TEST_ACCOUNT_ID, ...options.user },
    options.account,
  );
  server.writeRecords([
    ...projects.map((record) => ({ entity: 'project' as const, record })),
    ...tasks.map((record) => ({ entity: 'task' as const, record })),
    ...records,
  ]);
  server.applyDrafts(session.user.id, drafts);

  const services = createDevice(server);
  const workspace = await getSessionStore(services).startSession(session);
  await workspace.requestSync();
  services.settings.setState({ ...options.settings });
  await renderInbox(services);

  /** Pushes and pulls, and renders the result. */
  const syncNow = () => act(() => workspace.requestSync());
  await waitFor(() => expect(workspace.store.getState().phase).not.toBe('syncing'));

  /** Renders the app again without closing its screens first, so that only stored state remains. */
  async function restartApp() {
    screen.unmount();
    await renderInbox(services);
  }
  return { server, services, workspace, user: session.user, syncNow, restartApp };
}
