import { type RouteTable, SLIDE_UP_OPTIONS } from '../../navigation/routeTable';
import { NewProjectScreen } from './NewProjectScreen';
import { ProjectListScreen } from './ProjectListScreen';
import { ProjectScreen } from './ProjectScreen';

export type ProjectParamList = {
  NewProject: { templateId?: string } | undefined;
};

export const projectRoutes: RouteTable<ProjectParamList> = {
  NewProject: { component: NewProjectScreen, options: SLIDE_UP_OPTIONS },
};

/** The stack inside the Projects tab. `useOpenProject` opens a project from any screen. */
export type ProjectTabParamList = {
  ProjectList: { labelId?: string } | undefined;
  Project: { projectId: string };
};

export const projectTabRoutes: RouteTable<ProjectTabParamList> = {
  ProjectList: { component: ProjectListScreen },
  Project: { component: ProjectScreen },
};
