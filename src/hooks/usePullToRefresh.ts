import { useState } from 'react';

import { useOverlay } from '../components/overlay/useOverlay';
import { useWorkspace } from '../store/hooks';

/** The list props that sync on a downward pull. */
export function usePullToRefresh(): { refreshing: boolean; onRefresh: () => void } {
  const workspace = useWorkspace();
  const { showToast } = useOverlay();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshRecords(): Promise<void> {
    setIsRefreshing(true);
    const isSynced = await workspace.requestSync();
    setIsRefreshing(false);
    if (!isSynced) showToast('Can’t reach Daymark. Your changes are saved on this phone.');
  }

  return { refreshing: isRefreshing, onRefresh: () => void refreshRecords() };
}
