import type { RouteTable } from '../../navigation/routeTable';

export type TemplateParamList = {
  Templates: undefined;
};

export const templateRoutes: RouteTable<TemplateParamList> = {};
