import { createTestServices } from '../../dev/testServices';
import { createStandInWatchServices } from '../dev/services';
import { WatchStore, type WatchTask } from './WatchStore';

const TASK: WatchTask = {
  id: 'task-1',
  name: 'Send the invoice',
  deadline: null,
  hasTime: false,
  timeNeededMin: 20,
  isOverdue: false,
};

async function startPairedWatch() {
  const server = {
    userId: 'ada' as string | undefined,
    postStatus: 200,
    getStatus: 200,
    posts: [] as { path: string; body: Record<string, string> }[],
  };
  const phoneServices = createTestServices({
    async fetch(request) {
      if (request.method === 'GET')
        return Response.json({ userId: server.userId, tasks: [TASK] }, { status: server.getStatus });
      server.posts.push({ path: new URL(request.url).pathname, body: await request.json() });
      return Response.json({}, { status: server.postStatus });
    },
  });
  const services = createStandInWatchServices(phoneServices, phoneServices.settings);
  const watch = new WatchStore(services);
  await watch.startSession('token');
  await watch.synchronize();

  async function restartWatch() {
    const restartedWatch = new WatchStore(services);
    await restartedWatch.restoreSession();
    return restartedWatch;
  }

  return {
    server,
    services,
    watch,
    restartWatch,
    setOnline: (isOnline: boolean) => phoneServices.settings.setState({ isOnline }),
  };
}

it('opens on the cached list without a network', async () => {
  const { restartWatch, setOnline } = await startPairedWatch();
  setOnline(false);

  const restartedWatch = await restartWatch();

  expect(restartedWatch.store.getState().tasks).toEqual([TASK]);
});

it('sends offline ticks and dictations in order after a restart', async () => {
  const { server, watch, restartWatch, setOnline } = await startPairedWatch();
  setOnline(false);
  watch.completeTask(TASK);
  watch.createTask('Buy milk');
  await watch.synchronize();
  setOnline(true);

  await (await restartWatch()).synchronize();

  expect(server.posts.map(({ path }) => path)).toEqual(['/watch/tasks/task-1/complete', '/watch/tasks']);
});

it('repeats a dictation unchanged after a server error', async () => {
  const { server, watch } = await startPairedWatch();
  server.postStatus = 503;
  watch.createTask('Buy milk');
  await watch.synchronize();
  server.postStatus = 201;

  await watch.synchronize();

  expect(server.posts).toEqual([server.posts[0], server.posts[0]]);
});

it('keeps the text of a refused action to show it', async () => {
  const { server, watch } = await startPairedWatch();
  server.postStatus = 403;

  watch.completeTask(TASK);
  await watch.synchronize();

  expect(watch.store.getState()).toMatchObject({ queue: [], refusedActions: [{ text: 'Send the invoice' }] });
});

it('forgets the list and the token when the watch is unpaired', async () => {
  const { server, watch, restartWatch } = await startPairedWatch();
  server.getStatus = 401;

  await watch.synchronize();

  expect((await restartWatch()).store.getState()).toMatchObject({ status: 'unpaired', tasks: null });
});

describe('with unsent actions at an unpairing', () => {
  async function startUnpairedWatch(queueActions = (watch: WatchStore) => watch.createTask('Buy milk')) {
    const { server, watch, restartWatch } = await startPairedWatch();

    async function unpairWatch(pairedWatch: WatchStore) {
      Object.assign(server, { postStatus: 401, getStatus: 401 });
      await pairedWatch.synchronize();
    }

    /** `server.posts` then holds only the requests of the new session. */
    async function pairWatch(userId: string) {
      Object.assign(server, { userId, postStatus: 200, getStatus: 200, posts: [] });
      const pairedWatch = await restartWatch();
      await pairedWatch.startSession('new-token');
      await pairedWatch.synchronize();
      return pairedWatch;
    }

    server.postStatus = 401;
    queueActions(watch);
    await unpairWatch(watch);
    return { server, watch, restartWatch, pairWatch, unpairWatch };
  }

  it('keeps the text of a dictation to show it', async () => {
    const { restartWatch } = await startUnpairedWatch();

    expect((await restartWatch()).store.getState()).toMatchObject({ queue: [], suspensionNotices: ['Buy milk'] });
  });

  it('sends them once, in order, when the same user pairs it', async () => {
    const { server, pairWatch } = await startUnpairedWatch((watch) => {
      watch.completeTask(TASK);
      watch.createTask('Buy milk');
    });

    await (await pairWatch('ada')).synchronize();

    expect(server.posts).toMatchObject([{ path: '/watch/tasks/task-1/complete' }, { body: { text: 'Buy milk' } }]);
  });

  it('sends nothing when another user pairs it', async () => {
    const { server, pairWatch } = await startUnpairedWatch();

    await pairWatch('ben');

    expect(server.posts).toEqual([]);
  });

  it('sends them when their user pairs it after another user', async () => {
    const { server, pairWatch, unpairWatch } = await startUnpairedWatch();
    await unpairWatch(await pairWatch('ben'));

    await pairWatch('ada');

    expect(server.posts).toMatchObject([{ body: { text: 'Buy milk' } }]);
  });

  it('does not send another user a dictation that ends after the unpairing', async () => {
    const { server, watch, pairWatch } = await startUnpairedWatch();
    watch.createTask('Call the clinic');

    await pairWatch('ben');

    expect(server.posts).toEqual([]);
  });
});

describe('with a queue that version 1.0 stored', () => {
  async function startUpgradedWatch() {
    const { server, services, restartWatch } = await startPairedWatch();
    const action = {
      kind: 'create',
      id: 'task-2',
      text: 'Buy milk',
      createdAt: '2027-01-11T10:00:00.000Z',
      timeZone: 'UTC',
    };
    services.storage
      .openStore('watch')
      .setString('data', JSON.stringify({ tasks: [], queue: [action], refusedActions: [] }));
    return { server, watch: await restartWatch() };
  }

  it('sends it', async () => {
    const { server, watch } = await startUpgradedWatch();

    await watch.synchronize();

    expect(server.posts).toMatchObject([{ body: { text: 'Buy milk' } }]);
  });

  it('shows a dictation as refused when it is unpaired before it learns its user', async () => {
    const { server, watch } = await startUpgradedWatch();
    server.postStatus = 401;

    await watch.synchronize();

    expect(watch.store.getState()).toMatchObject({ suspendedActions: [], refusedActions: [{ text: 'Buy milk' }] });
  });
});

describe('with a version 1.0 server, which names no user', () => {
  async function startWatchWithoutUser() {
    const { server, watch } = await startPairedWatch();
    server.userId = undefined;
    await watch.synchronize();
    return { server, watch };
  }

  it('lists Today', async () => {
    const { watch } = await startWatchWithoutUser();

    expect(watch.store.getState()).toMatchObject({ tasks: [TASK], hasSyncFailed: false });
  });

  it('does not send an unsent dictation after the next pairing', async () => {
    const { server, watch } = await startWatchWithoutUser();
    server.postStatus = 401;
    watch.createTask('Call the clinic');
    await watch.synchronize();
    Object.assign(server, { postStatus: 200, posts: [] });

    await watch.startSession('other-token');
    await watch.synchronize();

    expect(server.posts).toEqual([]);
  });
});
