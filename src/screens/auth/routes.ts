import type { RouteTable } from '../../navigation/routeTable';
import { ConfirmResetScreen } from './ConfirmResetScreen';
import { CreateAccountScreen } from './CreateAccountScreen';
import { RequestResetScreen } from './RequestResetScreen';
import { SignInScreen } from './SignInScreen';

export type AuthParamList = {
  SignIn: undefined;
  CreateAccount: { email: string };
  RequestReset: { email: string };
  ConfirmReset: { email: string };
};

export const authRoutes: RouteTable<AuthParamList> = {
  SignIn: { component: SignInScreen },
  CreateAccount: { component: CreateAccountScreen },
  RequestReset: { component: RequestResetScreen },
  ConfirmReset: { component: ConfirmResetScreen },
};
