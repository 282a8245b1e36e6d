import { useMemo } from 'react';
import { useStore } from 'zustand';

import { sendRequest } from '../../api/request';
import { useServices } from '../../services/ServicesContext';
import type { Services } from '../../services/services';
import { getSessionStore } from '../session/sessionStore';

/** Each action rejects with an error that `describeFailure` words for the user. */
function createSessionActions(services: Services) {
  const sessionStore = getSessionStore(services);
  const { api } = sessionStore;
  return {
    async signIn(body: { email: string; password: string }): Promise<void> {
      await sessionStore.startSession(await sendRequest((signal) => api.POST('/auth/login', { body, signal })));
    },
    async register(values: { email: string; password: string; displayName: string }): Promise<void> {
      const body = { ...values, timeZone: services.getLocale().timeZone };
      await sessionStore.startSession(await sendRequest((signal) => api.POST('/auth/register', { body, signal })));
    },
    /** Does nothing when the user cancels. */
    async signInWithGoogle(): Promise<void> {
      const idToken = await services.googleSignIn.requestIdToken();
      if (idToken === null) return;
      const body = { idToken, timeZone: services.getLocale().timeZone };
      await sessionStore.startSession(await sendRequest((signal) => api.POST('/auth/google', { body, signal })));
    },
    async requestPasswordReset(body: { email: string }): Promise<void> {
      await sendRequest((signal) => api.POST('/auth/reset', { body, signal }));
    },
    async confirmPasswordReset(body: { email: string; code: string; password: string }): Promise<void> {
      await sessionStore.startSession(await sendRequest((signal) => api.POST('/auth/reset/confirm', { body, signal })));
    },
    signOut: () => sessionStore.signOut(),
    deleteAccount: () => sessionStore.deleteAccount(),
  };
}

export function useSession() {
  const services = useServices();
  const { status, expiredEmail } = useStore(getSessionStore(services).store);
  const actions = useMemo(() => createSessionActions(services), [services]);
  return { status, expiredEmail, ...actions };
}
