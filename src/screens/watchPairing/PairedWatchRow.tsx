import { Button } from '../../components/Button';
import { useOverlay } from '../../components/overlay/useOverlay';
import { SettingsRow } from '../../components/SettingsRow';
import { formatInstantDate } from '../../format';
import { useServerAction } from '../../store/hooks';

interface PairedWatchRowProps {
  watch: { id: string; name: string; createdAt: string };
  onUnpaired: () => void;
}

export function PairedWatchRow({ watch: { id, name, createdAt }, onUnpaired }: PairedWatchRowProps) {
  const { confirm, showToast } = useOverlay();
  const unpairing = useServerAction((api) => api.DELETE('/watch/devices/{id}', { params: { path: { id } } }));

  async function unpairWatch() {
    const isConfirmed = await confirm({
      title: `Unpair ${name}?`,
      message:
        'It stops showing your tasks. If it has a dictation that it hasn’t sent, it shows you the words instead.',
      confirmLabel: 'Unpair watch',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const result = await unpairing.runAction();
    if (result.isSuccess || result.failure.code === 'not_found') onUnpaired();
    else showToast(result.failure.message);
  }

  return (
    <SettingsRow
      icon="watch-outline"
      label={name}
      description={`Paired ${formatInstantDate(createdAt, 'shortWithYear')}`}
      trailing={
        <Button
          label="Unpair"
          variant="secondary"
          size="small"
          isLoading={unpairing.isRunning}
          onPress={() => void unpairWatch()}
        />
      }
    />
  );
}
