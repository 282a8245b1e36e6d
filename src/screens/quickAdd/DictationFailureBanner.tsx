import { Banner } from '../../components/Banner';
import type { DictationFailure } from '../../services/dictation';
import { useServices } from '../../services/ServicesContext';

interface DictationFailureBannerProps {
  failure: DictationFailure;
  onRetry: () => void;
  onDismiss: () => void;
}

const FAILURE_MESSAGES: Record<DictationFailure, string> = {
  permission_denied: 'Allow Daymark to use the microphone and speech recognition to dictate.',
  no_speech: 'Daymark didn’t hear anything.',
  unavailable: 'Dictation isn’t available on this phone right now. Type the task instead.',
};

export function DictationFailureBanner({ failure, onRetry, onDismiss }: DictationFailureBannerProps) {
  const { openSystemSettings } = useServices();
  const actions = {
    permission_denied: { label: 'Open Settings', onPress: () => void openSystemSettings() },
    no_speech: { label: 'Try again', onPress: onRetry },
    unavailable: undefined,
  };
  return (
    <Banner
      isInline
      tone="error"
      icon="mic-off-outline"
      message={FAILURE_MESSAGES[failure]}
      action={actions[failure]}
      onDismiss={onDismiss}
    />
  );
}
