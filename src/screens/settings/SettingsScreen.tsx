import { useNavigation } from '@react-navigation/native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Screen } from '../../components/screen/Screen';
import { SettingsRow } from '../../components/SettingsRow';
import { SkeletonRows } from '../../components/SkeletonRows';
import { useServerQuery, useUser } from '../../store/hooks';
import { usePlan } from '../../store/plans/usePlan';
import { CalendarExportRow } from '../deviceSettings/CalendarExportRow';
import { NotificationsRow } from '../deviceSettings/NotificationsRow';
import { PlanBanner } from '../upgrade/PlanBanner';
import { WatchRow } from '../watchPairing/WatchRow';
import { PlanCard } from './PlanCard';
import { AppearanceRow, DisplayNameRow, WorkingTimeRow } from './preferenceRows';
import { SignOutRow } from './SignOutRow';

export function SettingsScreen() {
  const navigation = useNavigation();
  const user = useUser();
  const summary = usePlan();
  // The request makes the server measure the account's storage, and the result arrives by sync.
  useServerQuery('account', (api) => api.GET('/account'));

  const planAction =
    summary?.plan === 'free' || summary?.plan === 'trial' ? (
      <Button label="Upgrade" size="small" onPress={() => navigation.navigate('Upgrade')} />
    ) : (
      <Button
        label="Manage"
        aria-label="Manage subscription"
        size="small"
        variant="secondary"
        onPress={() => navigation.navigate('Subscription')}
      />
    );

  return (
    <Screen title="Settings" subtitle={user?.email}>
      <PlanBanner />
      {summary ? <PlanCard summary={summary} action={planAction} /> : <SkeletonRows rowCount={2} />}
      <Card hasSeparators>
        <NotificationsRow />
        <CalendarExportRow />
        {user && <WorkingTimeRow user={user} />}
        <AppearanceRow />
      </Card>
      <Card hasSeparators>
        <SettingsRow icon="mail-outline" label="E-mail-in address" onPress={() => navigation.navigate('EmailIn')} />
        <WatchRow />
        <SettingsRow
          icon="swap-vertical-outline"
          label="Import and export"
          onPress={() => navigation.navigate('ImportExport')}
        />
        <SettingsRow icon="folder-outline" label="Storage and files" onPress={() => navigation.navigate('Storage')} />
      </Card>
      <Card hasSeparators>
        {user && <DisplayNameRow user={user} />}
        {user?.emailVerifiedAt === null && (
          <SettingsRow
            icon="shield-checkmark-outline"
            label="Verify e-mail address"
            onPress={() => navigation.navigate('VerifyEmail')}
          />
        )}
        <SignOutRow />
        <SettingsRow
          icon="trash-outline"
          label="Delete account"
          isDestructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Card>
    </Screen>
  );
}
