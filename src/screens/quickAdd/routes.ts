import type { Task } from '@daymark/domain';

import { type RouteTable, TRANSPARENT_OPTIONS } from '../../navigation/routeTable';
import { QuickAddScreen } from './QuickAddScreen';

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

export const quickAddRoutes: RouteTable<QuickAddParamList> = {
  QuickAdd: { component: QuickAddScreen, options: TRANSPARENT_OPTIONS },
};
