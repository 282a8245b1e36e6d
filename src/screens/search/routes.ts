import type { RouteTable } from '../../navigation/routeTable';
import { SearchScreen } from './SearchScreen';

export type SearchParamList = {
  Search: undefined;
};

export const searchRoutes: RouteTable<SearchParamList> = { Search: { component: SearchScreen } };
