import { useMemo } from 'react';

import type { Billing } from '../../services/billing';
import { useServices } from '../../services/ServicesContext';
import { useWorkspace } from '../hooks';

export function useBilling(): Billing {
  const { createBilling } = useServices();
  const { token } = useWorkspace();
  return useMemo(() => createBilling({ token }), [createBilling, token]);
}
