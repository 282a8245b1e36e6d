import type { Change, ChangeDraft } from '@daymark/domain';

import type { PullResponse, PushResponse } from '../../../src/api/types';
import type { SimulatedDevice } from '../../../src/testing/simulatedDevice';

interface ReceivedChange extends Change {
  device: SimulatedDevice;
  id: number;
  /** `createdAt`, capped at the server's time when the change first arrived. */
  effectiveAt: string;
  isRejected: boolean;
}

/** What the server received and sent, observed between the devices and the network faults. */
export class TrafficLog {
  private readonly changesByKey = new Map<string, ReceivedChange>();

  constructor(
    private readonly getServerNow: () => string,
    private readonly onPull: (device: SimulatedDevice, page: PullResponse) => void,
  ) {}

  observeDevice(device: SimulatedDevice): void {
    device.interceptRequest = async (request, forward) => {
      const requestText = await request.clone().text();
      const response = await forward(request);
      const body: unknown = await response.clone().json();
      if (request.method === 'GET') this.onPull(device, body as PullResponse);
      else this.recordPush(device, requestText, body as PushResponse);
      return response;
    };
  }

  listChanges(): ReceivedChange[] {
    return Array.from(this.changesByKey.values());
  }

  /** The drafts of `device` in the order of their first arrival. */
  listReceivedDrafts(device: SimulatedDevice): ChangeDraft[] {
    return this.listChanges()
      .filter((change) => change.device === device)
      .map(({ entity, entityId, op, payload, isEdit }) => ({ entity, entityId, op, payload, isEdit }));
  }

  /** The values of the latest accepted writes to `field`. Concurrent pushes can tie, so there may be several. */
  listWinningValues(entityId: string, field: string): unknown[] {
    const writes = this.listChanges().filter(
      (change) => change.entityId === entityId && !change.isRejected && field in change.payload,
    );
    const latestAt = writes.reduce((latest, { effectiveAt }) => (effectiveAt > latest ? effectiveAt : latest), '');
    return writes.filter((change) => change.effectiveAt === latestAt).map((change) => change.payload[field]);
  }

  private recordPush(device: SimulatedDevice, requestText: string, { rejections }: PushResponse): void {
    const { clientId, changes } = JSON.parse(requestText) as { clientId: string; changes: (Change & { id: number })[] };
    const now = this.getServerNow();
    for (const change of changes) {
      const key = `${clientId} ${change.id}`;
      if (this.changesByKey.has(key)) continue;
      const isRejected = rejections.some((rejection) => rejection.changeId === change.id);
      const effectiveAt = change.createdAt < now ? change.createdAt : now;
      this.changesByKey.set(key, { ...change, device, isRejected, effectiveAt });
    }
  }
}
