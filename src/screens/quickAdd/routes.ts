import type { Task } from '@daymark/domain';

import type { RouteTable } from '../../navigation/routeTable';

export type QuickAddParams = {
  projectId?: string;
  deadline?: string;
  text?: string;
  source?: Task['source'];
  shouldDictate?: boolean;
};

export type QuickAddParamList = {
  QuickAdd: QuickAddParams | undefined;
};

export const quickAddRoutes: RouteTable<QuickAddParamList> = {};
