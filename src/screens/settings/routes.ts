import type { RouteTable } from '../../navigation/routeTable';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { EmailInScreen } from './EmailInScreen';
import { SettingsScreen } from './SettingsScreen';
import { StorageScreen } from './StorageScreen';
import { SubscriptionScreen } from './SubscriptionScreen';
import { VerifyEmailScreen } from './VerifyEmailScreen';

export type SettingsParamList = {
  Settings: undefined;
  Subscription: undefined;
  Storage: undefined;
  EmailIn: undefined;
  VerifyEmail: undefined;
  DeleteAccount: undefined;
};

export const settingsRoutes: RouteTable<SettingsParamList> = {
  Settings: { component: SettingsScreen },
  Subscription: { component: SubscriptionScreen },
  Storage: { component: StorageScreen },
  EmailIn: { component: EmailInScreen },
  VerifyEmail: { component: VerifyEmailScreen },
  DeleteAccount: { component: DeleteAccountScreen },
};
