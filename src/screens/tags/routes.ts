import type { RouteTable } from '../../navigation/routeTable';
import { CategoryScreen } from './CategoryScreen';
import { TagListScreen } from './TagListScreen';

export type TagParamList = {
  Tags: undefined;
  Category: { categoryId: string };
};

export const tagRoutes: RouteTable<TagParamList> = {
  Tags: { component: TagListScreen },
  Category: { component: CategoryScreen },
};
