import type { PushMessage } from '@daymark/domain';

import type { Push } from '../../src/services/push';

export interface MemoryPush extends Push {
  receiveMessage(message: PushMessage): void;
}

export function createMemoryPush(pushToken: string | null): MemoryPush {
  const listeners = new Set<(message: PushMessage) => void>();
  return {
    registerDevice: async () => pushToken,
    onReceive(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    receiveMessage(message) {
      for (const listener of listeners) listener(message);
    },
  };
}
