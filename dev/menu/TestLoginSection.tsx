import { sendRequest } from '../../src/api/request';
import type { Services } from '../../src/services/services';
import { useAsyncAction } from '../../src/store/hooks';
import { getSessionStore } from '../../src/store/session/sessionStore';
import { DevButton } from './DevButton';
import { DevMenuSection } from './DevMenuSection';

/** The development server seeds these. */
const TEST_EMAILS = ['maya@daymark.test', 'rosa@daymark.test', 'finn@daymark.test'];
const TEST_PASSWORD = 'daymark-dev';

export function TestLoginSection({ services, onSignIn }: { services: Services; onSignIn: () => void }) {
  const { runAction, failure } = useAsyncAction(async (email: string) => {
    const sessionStore = getSessionStore(services);
    const body = { email, password: TEST_PASSWORD };
    const response = await sendRequest((signal) => sessionStore.api.POST('/auth/login', { body, signal }));
    await sessionStore.signOut();
    await sessionStore.startSession(response);
    onSignIn();
  });

  return (
    <DevMenuSection title={failure?.message ?? 'Sign in as'}>
      {TEST_EMAILS.map((email) => (
        <DevButton key={email} label={email} onPress={() => void runAction(email)} />
      ))}
    </DevMenuSection>
  );
}
