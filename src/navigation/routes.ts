import type { NavigatorScreenParams } from '@react-navigation/native';

import { type AssignedParamList, assignedRoutes } from '../screens/assigned/routes';
import { type AuthParamList } from '../screens/auth/routes';
import { type DeviceSettingsParamList, deviceSettingsRoutes } from '../screens/deviceSettings/routes';
import { type LogbookParamList, logbookRoutes } from '../screens/logbook/routes';
import { type ProjectParamList, projectRoutes, type ProjectTabParamList } from '../screens/projects/routes';
import { type QuickAddParamList, quickAddRoutes } from '../screens/quickAdd/routes';
import { type ReportParamList, reportRoutes } from '../screens/reports/routes';
import { type SearchParamList, searchRoutes } from '../screens/search/routes';
import { type SettingsParamList, settingsRoutes } from '../screens/settings/routes';
import { type SharingParamList, sharingRoutes } from '../screens/sharing/routes';
import { type SyncStatusParamList, syncStatusRoutes } from '../screens/syncStatus/routes';
import { type TagParamList, tagRoutes } from '../screens/tags/routes';
import { type TaskParamList, taskRoutes } from '../screens/task/routes';
import { type TeamParamList, teamRoutes } from '../screens/team/routes';
import { type TemplateParamList, templateRoutes } from '../screens/templates/routes';
import { type TodayParamList, todayRoutes } from '../screens/today/routes';
import { type TransferParamList, transferRoutes } from '../screens/transfer/routes';
import { type UpgradeParamList, upgradeRoutes } from '../screens/upgrade/routes';
import { type WatchPairingParamList, watchPairingRoutes } from '../screens/watchPairing/routes';

export type TabParamList = {
  Inbox: undefined;
  Today: undefined;
  Calendar: undefined;
  Projects: NavigatorScreenParams<ProjectTabParamList> | undefined;
  More: undefined;
};

type RootStackParamList = { Tabs: NavigatorScreenParams<TabParamList> | undefined } & AssignedParamList &
  AuthParamList &
  DeviceSettingsParamList &
  LogbookParamList &
  ProjectParamList &
  QuickAddParamList &
  ReportParamList &
  SearchParamList &
  SettingsParamList &
  SharingParamList &
  SyncStatusParamList &
  TagParamList &
  TaskParamList &
  TeamParamList &
  TemplateParamList &
  TodayParamList &
  TransferParamList &
  UpgradeParamList &
  WatchPairingParamList;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {
      Tabs: RootStackParamList['Tabs'];
    }
  }
}

/** The routes above the tabs, for a signed-in user. */
export const workspaceRoutes = {
  ...assignedRoutes,
  ...deviceSettingsRoutes,
  ...logbookRoutes,
  ...projectRoutes,
  ...quickAddRoutes,
  ...reportRoutes,
  ...searchRoutes,
  ...settingsRoutes,
  ...sharingRoutes,
  ...syncStatusRoutes,
  ...tagRoutes,
  ...taskRoutes,
  ...teamRoutes,
  ...templateRoutes,
  ...todayRoutes,
  ...transferRoutes,
  ...upgradeRoutes,
  ...watchPairingRoutes,
};
