import { type ChangeDraft, ChangeRejection } from '@daymark/domain';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import type { PullResponse } from '../../../src/api/types';
import type { SimulatedDevice } from '../../../src/testing/simulatedDevice';
import { readRecord } from '../../src/sync/readRecords';
import { addProjectMember, createProject, createTask } from '../support/sync';
import { setUpTestServer } from '../support/testServer';
import { registerUser, type TestUser } from '../support/users';
import { type Command, commandsArbitrary, draftRandomEdit, pickRecordId } from './convergenceCommands';
import { setUpDevices, syncInOrder } from './devices';
import { TrafficLog } from './trafficLog';

const SEED = Number(process.env.CONVERGENCE_SEED ?? 20270111);
const RUN_COUNT = Number(process.env.CONVERGENCE_RUNS ?? 12);
const TIMEOUT_MS = RUN_COUNT * 20_000;
/** The time limit stops a long shrink early enough to report its counterexample. */
const RUN_PARAMETERS = {
  seed: SEED,
  numRuns: RUN_COUNT,
  interruptAfterTimeLimit: TIMEOUT_MS / 2,
  markInterruptAsFailure: true,
};

const server = setUpTestServer();
const { openDevice, advanceTime } = setUpDevices(server);

/** Three devices, the first two of `owner`, and the model that their results are compared with. */
class Simulation {
  readonly devices: SimulatedDevice[] = [];
  readonly committedDrafts = new Map<SimulatedDevice, ChangeDraft[]>();
  readonly leakedRecords: unknown[] = [];
  readonly log = new TrafficLog(server.dependencies.clock.now, (device, page) => this.checkVisibility(device, page));
  private readonly sharedProjectIds = new Set<string>();
  private readonly initialProjectIds = new Set<string>();

  constructor(
    readonly owner: TestUser,
    readonly thirdUser: TestUser,
  ) {}

  async openDevices(): Promise<void> {
    const projectId = await createProject(this.owner, { name: 'First project' });
    await createTask(this.owner, { name: 'First task', projectId });
    this.initialProjectIds.add(projectId);
    await this.setMembership(projectId, true);
    for (const user of [this.owner, this.owner, this.thirdUser]) {
      const device = await openDevice(user);
      this.log.observeDevice(device);
      this.devices.push(device);
      this.committedDrafts.set(device, []);
    }
  }

  async runCommand(command: Command, index: number): Promise<void> {
    const device = this.devices[command.deviceIndex] as SimulatedDevice;
    await advanceTime(1000);
    switch (command.type) {
      case 'edit':
        return this.commitDraft(device, draftRandomEdit(device, command, `Text ${index}`));
      case 'sync':
        return this.syncWithFault(device, command);
      case 'syncAllAtOnce':
        return void (await Promise.all(this.devices.map((each) => each.sync())));
      case 'restart':
        return this.restartDevice(device);
      case 'setClock':
        device.clockErrorMs = command.errorMs;
        return;
      case 'setMembership':
        return this.setMembership(pickRecordId(device, 'project', command.projectIndex), command.isMember);
    }
  }

  private commitDraft(device: SimulatedDevice, draft: ChangeDraft): void {
    try {
      device.commit(draft);
      this.committedDrafts.get(device)?.push(draft);
    } catch (error) {
      if (!(error instanceof ChangeRejection)) throw error;
    }
  }

  private async syncWithFault(device: SimulatedDevice, { fault, writeCount }: Command & { type: 'sync' }) {
    const { interceptRequest, faults } = device;
    if (fault === 'offline') device.setOnline(false);
    if (fault === 'losePush') device.loseNextResponse('/sync/push');
    if (fault === 'losePull') device.loseNextResponse('/sync/pull');
    if (fault === 'kill') faults.killAtWriteCount = faults.writeCount + writeCount;
    if (fault === 'fullStorage') faults.fullAtWriteCount = faults.writeCount + writeCount;
    if (fault === 'refusePush') {
      device.interceptRequest = async (request, forward) =>
        request.method === 'POST' ? new Response(null, { status: 503 }) : interceptRequest(request, forward);
    }
    await device.sync();
    device.setOnline(true);
    device.interceptRequest = interceptRequest;
    faults.fullAtWriteCount = Infinity;
    if (fault === 'kill') await this.restartDevice(device);
  }

  private async restartDevice(device: SimulatedDevice): Promise<void> {
    await device.restart();
    await device.workspace.loadHistory();
  }

  private async setMembership(projectId: string | undefined, isMember: boolean): Promise<void> {
    const project = projectId && (await readRecord(server.dependencies, 'project', projectId));
    if (!project || project.deleted || project.ownerId === this.thirdUser.id) return;
    if (isMember === this.sharedProjectIds.has(project.id)) return;
    if (isMember) {
      await addProjectMember(server, project.id, this.thirdUser);
      this.sharedProjectIds.add(project.id);
    } else {
      await this.owner.api.delete(`/projects/${project.id}/members/${this.thirdUser.id}`).expect(204);
      this.sharedProjectIds.delete(project.id);
    }
  }

  private checkVisibility(device: SimulatedDevice, page: PullResponse): void {
    const { userId } = device.workspace;
    const createdProjectIds = Array.from(this.committedDrafts)
      .flatMap(([author, drafts]) => (author.workspace.userId === userId ? drafts : []))
      .filter(({ entity, op, isEdit }) => entity === 'project' && op === 'upsert' && !isEdit)
      .map((draft) => draft.entityId);
    const otherProjectIds = userId === this.owner.id ? this.initialProjectIds : this.sharedProjectIds;
    const visibleScopeIds = new Set([userId, ...createdProjectIds, ...otherProjectIds]);
    const records = Object.values<{ scopeId: string }[]>(page.records).flat();
    this.leakedRecords.push(...records.filter((record) => !visibleScopeIds.has(record.scopeId)));
  }
}

async function expectConvergence({ devices, owner, thirdUser }: Simulation): Promise<void> {
  for (const device of devices) {
    const newDevice = await openDevice(device.workspace.userId === owner.id ? owner : thirdUser);
    expect(device.listEntries()).toEqual(newDevice.listEntries());
    await device.restart();
    await device.workspace.loadHistory();
    expect(device.listEntries()).toEqual(newDevice.listEntries());
    expect(device.getState().pendingCount).toBe(0);
  }
}

async function expectNoLostEdit({ devices, log, committedDrafts }: Simulation): Promise<void> {
  for (const device of devices) {
    const rejectedIds = log
      .listChanges()
      .flatMap((change) => (change.device === device && change.isRejected ? change.id : []));
    expect(log.listReceivedDrafts(device)).toEqual(committedDrafts.get(device));
    expect(device.getState().rejectedChanges.map((change) => change.id)).toEqual(rejectedIds);
  }
  for (const { entity, entityId, payload } of log.listChanges().filter((change) => !change.isRejected)) {
    const record: Record<string, unknown> | undefined = await readRecord(server.dependencies, entity, entityId);
    for (const field of ['name', 'note', 'body', 'projectId'].filter((name) => name in payload)) {
      expect(log.listWinningValues(entityId, field)).toContain(record?.[field]);
    }
  }
}

async function runSimulation(commands: Command[], owner: TestUser, thirdUser: TestUser): Promise<void> {
  const simulation = new Simulation(owner, thirdUser);
  await simulation.openDevices();
  for (const [index, command] of commands.entries()) await simulation.runCommand(command, index);
  await syncInOrder(...simulation.devices, ...simulation.devices);

  await expectConvergence(simulation);
  await expectNoLostEdit(simulation);
  expect(simulation.leakedRecords).toEqual([]);
}

it('converges three devices of one user without losing an edit', { timeout: TIMEOUT_MS }, async () => {
  const property = fc.asyncProperty(commandsArbitrary, async (commands) => {
    const owner = await registerUser(server);
    await runSimulation(commands, owner, owner);
  });

  await fc.assert(property, RUN_PARAMETERS);
});

it(
  'converges two users while memberships change, and sends neither a hidden record',
  { timeout: TIMEOUT_MS },
  async () => {
    const property = fc.asyncProperty(commandsArbitrary, async (commands) => {
      await runSimulation(commands, await registerUser(server), await registerUser(server));
    });

    await fc.assert(property, RUN_PARAMETERS);
  },
);
