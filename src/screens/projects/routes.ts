import type { RouteTable } from '../../navigation/routeTable';

export type ProjectParamList = {
  NewProject: undefined;
};

export const projectRoutes: RouteTable<ProjectParamList> = {};

/** The stack inside the Projects tab. `useOpenProject` opens a project from any screen. */
export type ProjectTabParamList = {
  ProjectList: undefined;
  Project: { projectId: string };
};

export const projectTabRoutes: RouteTable<ProjectTabParamList> = {};
