import { type RouteTable, SLIDE_UP_OPTIONS } from '../../navigation/routeTable';
import { TaskDetailScreen } from './TaskDetailScreen';

export type TaskParamList = {
  TaskDetail: { taskId: string };
};

export const taskRoutes: RouteTable<TaskParamList> = {
  TaskDetail: { component: TaskDetailScreen, options: SLIDE_UP_OPTIONS },
};
