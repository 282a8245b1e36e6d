import { createStore } from 'zustand/vanilla';

import { type ApiClient, createApiClient } from '../../api/client';
import { sendRequest } from '../../api/request';
import type { SignInResponse } from '../../api/types';
import { UserDatabase } from '../../db/userDatabase';
import { getClientIdKey } from '../../sync/clientIdentity';
import { memoizeByInstance } from '../memoizeByInstance';
import { type Credentials, Workspace, type WorkspaceServices } from '../workspace';
import { deleteAttachmentFiles, deleteRemovedAttachmentFiles } from './attachmentFiles';

const CREDENTIALS_KEY = 'session';

/** Sign-out also works offline, so it does not wait long for the server. */
const LOGOUT_TIMEOUT_MS = 3000;

export interface SessionState {
  status: 'loading' | 'signedOut' | 'signedIn';
  workspace: Workspace | null;
  /** The address of the user whose session the server ended. */
  expiredEmail: string | null;
}

type SignOutListener = (workspace: Workspace) => Promise<void>;

/** Who is signed in on this phone. It opens and closes their workspace. */
export class SessionStore {
  readonly store = createStore<SessionState>(() => ({ status: 'loading', workspace: null, expiredEmail: null }));
  /** Sends no token. */
  readonly api: ApiClient;
  private readonly signOutListeners = new Set<SignOutListener>();
  private restoration: Promise<void> | undefined;
  private sessionEnd: Promise<void> | undefined;

  constructor(
    private readonly services: WorkspaceServices,
    private readonly getDeviceTimeMs?: () => number,
  ) {
    this.api = createApiClient(services);
  }

  /** Opens the stored session without the network. Resolves to the current workspace on every call. */
  async restoreSession(): Promise<Workspace | null> {
    this.restoration ??= this.openStoredSession().catch((error: unknown) => {
      this.restoration = undefined;
      throw error;
    });
    await this.restoration;
    return this.store.getState().workspace;
  }

  /** Takes the response of any route that issues a session. */
  async startSession({ token, user }: SignInResponse): Promise<Workspace> {
    await this.sessionEnd;
    const credentials = { token, userId: user.id, accountId: user.accountId, email: user.email };
    await this.services.secureStorage.setString(CREDENTIALS_KEY, JSON.stringify(credentials));
    this.restoration = Promise.resolve();
    return this.openWorkspace(credentials);
  }

  /** Removes the downloaded records. Unsent changes and uploads stay for this user's next sign-in. */
  signOut(): Promise<void> {
    return this.endSession(null, async (workspace) => {
      await sendRequest((signal) => workspace.api.POST('/auth/logout', { signal }), {
        timeoutMs: LOGOUT_TIMEOUT_MS,
      }).catch(() => undefined);
      new UserDatabase(this.services.storage, workspace.userId).clearServerData();
      await deleteAttachmentFiles(this.services.files, workspace);
    });
  }

  /** Deletes the account on the server, and then everything that this phone holds for it. */
  async deleteAccount(): Promise<void> {
    const { workspace } = this.store.getState();
    if (!workspace) return;
    await sendRequest((signal) => workspace.api.DELETE('/account', { signal }));
    // A waiting pull may already have ended the session with a 401.
    await this.endSession(null);
    this.store.setState({ expiredEmail: null });
    const uploadIds = workspace.uploads.listUploads().map((upload) => upload.attachmentId);
    new UserDatabase(this.services.storage, workspace.userId).clearAllData();
    await this.services.secureStorage.removeKey(getClientIdKey(workspace.userId));
    await deleteAttachmentFiles(this.services.files, workspace, uploadIds);
  }

  /** `listener` is awaited before any session ends, while its workspace is open. Returns the removing function. */
  addSignOutListener(listener: SignOutListener): () => void {
    this.signOutListeners.add(listener);
    return () => this.signOutListeners.delete(listener);
  }

  private async openStoredSession(): Promise<void> {
    const text = await this.services.secureStorage.getString(CREDENTIALS_KEY);
    const credentials = text === undefined ? undefined : (JSON.parse(text) as Credentials);
    if (credentials && new UserDatabase(this.services.storage, credentials.userId).isInitialized()) {
      await this.openWorkspace(credentials);
      return;
    }
    // The keychain outlives an uninstall, so a token without a local store belongs to an earlier installation.
    if (credentials) await this.services.secureStorage.removeKey(CREDENTIALS_KEY);
    this.store.setState({ status: 'signedOut' });
  }

  private async openWorkspace(credentials: Credentials): Promise<Workspace> {
    this.store.getState().workspace?.close();
    const workspace = await Workspace.open({
      services: this.services,
      credentials,
      getDeviceTimeMs: this.getDeviceTimeMs,
      onUnauthorized: () => {
        if (this.store.getState().workspace?.token === credentials.token) void this.endSession(credentials.email);
      },
    });
    workspace.subscribe((updates) => deleteRemovedAttachmentFiles(this.services.files, updates));
    this.store.setState({ status: 'signedIn', workspace, expiredEmail: null });
    return workspace;
  }

  private endSession(expiredEmail: string | null, cleanUp?: SignOutListener): Promise<void> {
    const { workspace } = this.store.getState();
    if (workspace) {
      this.sessionEnd ??= this.closeWorkspace(workspace, cleanUp).finally(() => {
        this.sessionEnd = undefined;
        this.store.setState({ status: 'signedOut', workspace: null, expiredEmail });
      });
    }
    return this.sessionEnd ?? Promise.resolve();
  }

  private async closeWorkspace(workspace: Workspace, cleanUp?: SignOutListener): Promise<void> {
    await Promise.allSettled([workspace.loadHistory(), ...Array.from(this.signOutListeners, (run) => run(workspace))]);
    workspace.close();
    await this.services.secureStorage.removeKey(CREDENTIALS_KEY);
    await cleanUp?.(workspace);
  }
}

/** The screens and the background handlers of one process must share a workspace, because it numbers the changes. */
export const getSessionStore = memoizeByInstance((services: WorkspaceServices) => new SessionStore(services));
