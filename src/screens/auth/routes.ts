import type { RouteTable } from '../../navigation/routeTable';

export type AuthParamList = {
  SignIn: undefined;
};

export const authRoutes: RouteTable<AuthParamList> = {};
