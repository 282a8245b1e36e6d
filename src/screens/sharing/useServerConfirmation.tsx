import type { ApiClient } from '../../api/client';
import type { ApiResult } from '../../api/request';
import { Button } from '../../components/Button';
import { FailureBanner } from '../../components/FailureBanner';
import { useOverlay } from '../../components/overlay/useOverlay';
import type { FailureMessages } from '../../store/failure';
import { useServerAction } from '../../store/hooks';

interface ConfirmationRequest {
  confirmLabel: string;
  isDestructive?: boolean;
  send: (api: ApiClient) => Promise<ApiResult<unknown>>;
  messages?: FailureMessages;
  successMessage: string;
  onSuccess?: () => void;
}

/** The buttons of a sheet that stays open, with progress or the failure, until its request succeeds. */
export function ServerConfirmation(props: ConfirmationRequest & { closeSheet: () => void }) {
  const { confirmLabel, isDestructive, send, messages, successMessage, onSuccess, closeSheet } = props;
  const { showToast } = useOverlay();
  const { runAction, isRunning, failure } = useServerAction(send, messages);

  async function submitRequest() {
    if (!(await runAction()).isSuccess) return;
    closeSheet();
    showToast(successMessage);
    onSuccess?.();
  }

  return (
    <>
      <FailureBanner failure={failure} onRetry={submitRequest} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        isLoading={isRunning}
        onPress={submitRequest}
      />
      <Button label="Cancel" variant="secondary" onPress={closeSheet} />
    </>
  );
}

export function useServerConfirmation() {
  const { showSheet } = useOverlay();
  return ({ title, message, ...request }: ConfirmationRequest & { title: string; message: string }) =>
    showSheet({ title, message, render: (closeSheet) => <ServerConfirmation {...request} closeSheet={closeSheet} /> });
}
