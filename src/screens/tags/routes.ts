import type { RouteTable } from '../../navigation/routeTable';

export type TagParamList = {
  Tags: undefined;
  Category: { categoryId: string };
};

export const tagRoutes: RouteTable<TagParamList> = {};
