import { Button } from '../../components/Button';
import { FailureBanner } from '../../components/FailureBanner';
import { useServices } from '../../services/ServicesContext';
import { useAsyncAction, useSession } from '../../store/hooks';

const FAILURE_MESSAGES = { invalid_id_token: 'Google couldn’t confirm who you are. Try again, or use your e-mail.' };

export function GoogleButton({ isDisabled }: { isDisabled: boolean }) {
  const { googleSignIn } = useServices();
  const { runAction, isRunning, failure } = useAsyncAction(useSession().signInWithGoogle, FAILURE_MESSAGES);
  if (!googleSignIn.isConfigured) return null;
  return (
    <>
      <Button
        variant="outline"
        icon="logo-google"
        label="Continue with Google"
        isLoading={isRunning}
        isDisabled={isDisabled}
        onPress={runAction}
      />
      <FailureBanner failure={failure} onRetry={runAction} />
    </>
  );
}
