import type { RouteTable } from '../../navigation/routeTable';

export type SearchParamList = {
  Search: undefined;
};

export const searchRoutes: RouteTable<SearchParamList> = {};
