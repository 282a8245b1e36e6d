import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Screen } from '../../components/screen/Screen';
import { SkeletonRows } from '../../components/SkeletonRows';
import { PairedWatchRow } from './PairedWatchRow';
import { PairingForm } from './PairingForm';
import { useWatches } from './useWatches';

export function WatchPairingScreen() {
  const { data, isLoading, failure, reload } = useWatches();

  return (
    <Screen title="Watch" subtitle="Tick off and dictate tasks from your wrist">
      {failure && <Banner tone="warning" message={failure.message} action={{ label: 'Retry', onPress: reload }} />}
      {data && data.devices.length > 0 && (
        <Card header={{ title: 'Your watches', color: 'blue' }} hasSeparators>
          {data.devices.map((watch) => (
            <PairedWatchRow key={watch.id} watch={watch} onUnpaired={reload} />
          ))}
        </Card>
      )}
      <PairingForm onPaired={reload} />
      {!data && isLoading && <SkeletonRows />}
    </Screen>
  );
}
