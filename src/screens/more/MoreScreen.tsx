import { useNavigation } from '@react-navigation/native';

import { Card } from '../../components/Card';
import { Screen } from '../../components/screen/Screen';
import { SettingsRow } from '../../components/SettingsRow';
import { SyncStatusLabel } from '../../components/SyncStatusLabel';
import { useRejectedChanges, useUser } from '../../store/hooks';

const ENTRY_GROUPS = [
  [
    { route: 'Search', label: 'Search', icon: 'search-outline' },
    { route: 'Assigned', label: 'Assigned to me', icon: 'person-outline' },
    { route: 'WaitingFor', label: 'Waiting for', icon: 'hourglass-outline' },
    { route: 'Logbook', label: 'Logbook', icon: 'checkmark-done-outline' },
    { route: 'RecentlyDeleted', label: 'Recently deleted', icon: 'trash-outline' },
  ],
  [
    { route: 'Templates', label: 'Templates', icon: 'duplicate-outline' },
    { route: 'Tags', label: 'Categories & labels', icon: 'pricetags-outline' },
  ],
  [
    { route: 'Reports', label: 'Reports', icon: 'stats-chart-outline' },
    { route: 'Team', label: 'Team', icon: 'people-outline' },
  ],
  [{ route: 'Settings', label: 'Settings', icon: 'settings-outline' }],
] as const;

export function MoreScreen() {
  const navigation = useNavigation();
  const user = useUser();
  const rejectedCount = useRejectedChanges().length;

  return (
    <Screen
      title="More"
      leading="none"
      subtitle={user?.displayName}
      subtitleEnd={rejectedCount === 0 && <SyncStatusLabel />}
    >
      {rejectedCount > 0 && (
        <Card>
          <SettingsRow
            label="Couldn’t sync"
            icon="alert-circle-outline"
            value={String(rejectedCount)}
            isDestructive
            hasChevron
            onPress={() => navigation.navigate('RejectedChanges')}
          />
        </Card>
      )}
      {ENTRY_GROUPS.map((entries) => (
        <Card key={entries[0].route} hasSeparators>
          {entries.map(({ route, label, icon }) => (
            <SettingsRow key={route} label={label} icon={icon} onPress={() => navigation.navigate(route)} />
          ))}
        </Card>
      ))}
    </Screen>
  );
}
