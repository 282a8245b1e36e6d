import type { RouteTable } from '../../navigation/routeTable';
import { CompletedTasksScreen } from './CompletedTasksScreen';
import { RecentlyDeletedScreen } from './RecentlyDeletedScreen';

export type LogbookParamList = {
  Logbook: undefined;
  RecentlyDeleted: undefined;
};

export const logbookRoutes: RouteTable<LogbookParamList> = {
  Logbook: { component: CompletedTasksScreen },
  RecentlyDeleted: { component: RecentlyDeletedScreen },
};
