import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { SettingsRow } from '../../components/SettingsRow';
import { useWatches } from './useWatches';

export function WatchRow() {
  const navigation = useNavigation();
  const { data, reload } = useWatches();
  useEffect(() => navigation.addListener('focus', reload), [navigation, reload]);

  return (
    <SettingsRow
      icon="watch-outline"
      label="Watch"
      value={data?.devices.length ? 'Paired' : undefined}
      onPress={() => navigation.navigate('WatchPairing')}
    />
  );
}
