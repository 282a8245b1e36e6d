import { type RouteTable, SLIDE_UP_OPTIONS } from '../../navigation/routeTable';
import { TemplateListScreen } from './TemplateListScreen';
import { TemplateScreen } from './TemplateScreen';
import { TemplateTaskScreen } from './TemplateTaskScreen';

export type TemplateParamList = {
  Templates: undefined;
  Template: { templateId: string };
  /** Without `taskIndex` it adds a task. */
  TemplateTask: { templateId: string; taskIndex?: number };
};

export const templateRoutes: RouteTable<TemplateParamList> = {
  Templates: { component: TemplateListScreen },
  Template: { component: TemplateScreen },
  TemplateTask: { component: TemplateTaskScreen, options: SLIDE_UP_OPTIONS },
};
