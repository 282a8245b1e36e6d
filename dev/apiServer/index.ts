import type { Account, ChangeDraft, EntityName, EntityRecord } from '@daymark/domain';
import { ZodError } from 'zod';

import { authRoutes, createUser, type Profile } from './authRoutes';
import { fileRoutes } from './fileRoutes';
import { createJsonResponse, HttpError, type RouteHandler, type RouteHandlers, ServerState } from './state';
import { applyUserChange, syncRoutes } from './syncRoutes';

export { createJsonResponse };

export const MEMORY_PASSWORD = 'correct horse battery';

const UUID_SEGMENT = /[0-9a-f]{8}-[0-9a-f-]{27}/g;

export type MemoryApiServer = ReturnType<typeof createMemoryApiServer>;

/** The auth, sync and file routes in memory, for the app's tests. The contract suite also runs on the real server. */
export function createMemoryApiServer({ getNow = () => new Date().toISOString() } = {}) {
  const state = new ServerState(getNow);
  const routes: RouteHandlers = { ...authRoutes, ...syncRoutes, ...fileRoutes };

  async function fetch(request: Request): Promise<Response> {
    const requireSession = () => {
      const session = state.sessions.get(request.headers.get('Authorization')?.replace('Bearer ', '') ?? '');
      if (!session) throw new HttpError(401, 'unauthorized');
      return session;
    };
    try {
      const handler = routes[`${request.method} ${new URL(request.url).pathname.replace(UUID_SEGMENT, ':id')}`];
      if (!handler) throw new HttpError(404, 'not_found');
      return await handler({ request, state, requireSession });
    } catch (error) {
      if (error instanceof ZodError) return createJsonResponse({ code: 'invalid', message: error.message }, 400);
      if (!(error instanceof HttpError)) throw error;
      return createJsonResponse({ code: error.code, message: error.message }, error.status);
    }
  }

  return {
    fetch,
    /** Everything stored, for assertions. */
    records: state.records,

    /** Adds or replaces a route, such as `GET /team`. A UUID in the path matches `:id`. */
    setRoute(route: string, handler: RouteHandler): void {
      routes[route] = handler;
    },

    /** Creates a user with `MEMORY_PASSWORD` and a session. */
    registerUser(profile: Partial<Profile> = {}, account?: Partial<Account>) {
      const defaults = { email: 'ada@example.com', displayName: 'Ada Lovelace', timeZone: 'UTC' };
      const user = createUser(state, { ...defaults, ...profile }, account);
      state.passwordsByUserId.set(user.id, MEMORY_PASSWORD);
      return { user, token: state.createSession(user.id) };
    },

    /** Applies `drafts` as another device of the user would. */
    applyDrafts(userId: string, drafts: readonly ChangeDraft[]): void {
      for (const draft of drafts) applyUserChange(state, state.getUser(userId), { ...draft, createdAt: getNow() });
    },

    /** Stores records as they are, without any rule. */
    writeRecords: (entries: readonly EntityRecord[]) => state.writeRecords(entries),

    purgeRecord(entity: EntityName, id: string): void {
      state.records.setRecord(entity, id, undefined);
      state.wakePulls();
    },

    endSessions: (userId: string) => state.endSessions(userId),
    getResetCode: (email: string) => state.resetCodesByEmail.get(email),
  };
}
