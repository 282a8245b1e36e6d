import { deviceZoneConverter } from '../dates/zoneConverter';
import type { EntityName, EntityRecord, RecordsByEntity, TaskChildEntity } from '../records/entities';
import { applyAuthorizedChange, type AuthorizationContext } from '../sync/authorizeChange';
import { type ChangeDraft, ChangeRejection, type RejectionCode } from '../sync/change';
import { buildAccount, TEST_ACCOUNT_ID, TEST_USER_ID } from './index';

export const HARNESS_NOW = '2027-01-11T10:00:00.000Z';

/** Applies changes to records in memory. The actor is the test user, with an account on its trial unless one is given. */
export function createChangeHarness(...initialRecords: EntityRecord[]) {
  const recordsById = new Map<string, EntityRecord>();
  function storeRecords(entityRecords: EntityRecord[]): void {
    for (const entityRecord of entityRecords) recordsById.set(entityRecord.record.id, entityRecord);
  }
  storeRecords([{ entity: 'account', record: buildAccount() }, ...initialRecords]);

  function listRecords<Entity extends EntityName>(entity: Entity): RecordsByEntity[Entity][] {
    return [...recordsById.values()]
      .filter((entityRecord) => entityRecord.entity === entity)
      .map(({ record }) => record as RecordsByEntity[Entity]);
  }
  const context: AuthorizationContext = {
    userId: TEST_USER_ID,
    accountId: TEST_ACCOUNT_ID,
    now: HARNESS_NOW,
    getZoneConverter: (timeZone) => (timeZone === 'UTC' ? deviceZoneConverter : undefined),
    getRecord: (entity, id) => listRecords(entity).find((record) => record.id === id),
    listTaskChildren: <Entity extends TaskChildEntity>(entity: Entity, taskId: string) =>
      listRecords(entity).filter((record) => record.taskId === taskId),
    listProjects: () => listRecords('project'),
  };

  /** Returns the code of a rejection, and `accepted` otherwise. */
  function applyDraft(draft: ChangeDraft, createdAt = HARNESS_NOW): RejectionCode | 'accepted' {
    try {
      storeRecords(applyAuthorizedChange({ ...draft, createdAt }, context));
      return 'accepted';
    } catch (error) {
      if (error instanceof ChangeRejection) return error.code;
      throw error;
    }
  }

  return { applyDraft, listRecords, getRecord: context.getRecord };
}
