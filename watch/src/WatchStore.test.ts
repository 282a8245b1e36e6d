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
  const server = { postStatus: 200, getStatus: 200, posts: [] as { path: string; body: Record<string, string> }[] };
  const phoneServices = createTestServices({
    async fetch(request) {
      if (request.method === 'GET') return Response.json({ tasks: [TASK] }, { status: server.getStatus });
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

it('keeps the text of an unsent dictation, and no queue, when the watch is unpaired', async () => {
  const { server, watch, restartWatch } = await startPairedWatch();
  server.postStatus = 401;
  watch.createTask('Buy milk');

  await watch.synchronize();

  expect((await restartWatch()).store.getState()).toMatchObject({ queue: [], refusedActions: [{ text: 'Buy milk' }] });
});
