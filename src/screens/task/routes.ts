import type { RouteTable } from '../../navigation/routeTable';

export type TaskParamList = {
  TaskDetail: { taskId: string };
};

export const taskRoutes: RouteTable<TaskParamList> = {};
