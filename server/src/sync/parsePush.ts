import { type Change, ChangeRejection, REJECTION_STATUSES } from '@daymark/domain';

import type { Session } from '../auth/sessions';
import { ApiError } from '../http/errors';
import { changeSchema, type PushRequest, type Rejection } from './schemas';

export interface Push {
  session: Session;
  clientId: string;
  /** The id of every change that was sent, in rising order. */
  changeIds: number[];
  /** The well-formed changes. */
  changes: (Change & { id: number })[];
  /** A rejection for each of the other changes. */
  malformed: Rejection[];
}

export function createRejection(changeId: number, { code, message }: ChangeRejection): Rejection {
  return { changeId, status: REJECTION_STATUSES[code], code, message };
}

export function parsePush(session: Session, request: PushRequest): Push {
  const push: Push = { session, clientId: request.clientId, changeIds: [], changes: [], malformed: [] };
  for (const pushedChange of request.changes) {
    const { id } = pushedChange;
    const previousId = push.changeIds.at(-1) ?? 0;
    if (id <= previousId) {
      throw new ApiError(400, 'invalid', `change ids must rise, received ${id} after ${previousId}`);
    }
    push.changeIds.push(id);
    const { data, error } = changeSchema.safeParse(pushedChange);
    if (data) {
      push.changes.push({ id, ...data });
    } else {
      const message = `${error.issues[0]?.path.join('.')}: ${error.issues[0]?.message}`;
      push.malformed.push(createRejection(id, new ChangeRejection('invalid', message)));
    }
  }
  return push;
}
