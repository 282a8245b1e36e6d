import {
  type Account,
  applyAuthorizedChange,
  type AuthorizationContext,
  type ChangeDraft,
  createSyncMetadata,
  DEFAULT_USER_PREFERENCES,
  type EntityName,
  type RecordsByEntity,
  type SyncMetadata,
  type User,
  type ZoneConverter,
} from '@daymark/domain';
import { buildAccount, TEST_CREATED_AT, TEST_USER_ID } from '@daymark/domain/testing';

import { commitImport } from '../store/transfer/commitImport';
import { createExportDocument } from '../store/transfer/exportDocument';
import { planImport } from '../store/transfer/planImport';
import { readImportFiles } from '../store/transfer/readImportFile';
import type { TransferSnapshot } from '../store/transfer/transferSnapshot';

export const UTC_ZONE: ZoneConverter = {
  toWallClock: (instant) => ({ date: instant.slice(0, 10), time: instant.slice(11, 16) }),
  toInstant: ({ date, time }) => `${date}T${time}:00.000Z`,
};
export const IMPORT_ENVIRONMENT = { now: '2027-01-11T10:00:00.000Z', zone: UTC_ZONE, timeZone: 'UTC' };

/** An account's records behind the same authorisation and reducer as the app's workspace, without storage or sync. */
export function createTransferFixture(accountOverrides: Partial<Account> = {}) {
  const { now } = IMPORT_ENVIRONMENT;
  const account = buildAccount(accountOverrides);
  const user: User = {
    ...createSyncMetadata(TEST_USER_ID, TEST_USER_ID, TEST_CREATED_AT),
    ...DEFAULT_USER_PREFERENCES,
    accountId: account.id,
    displayName: 'Ada',
    timeZone: 'UTC',
    email: 'ada@example.com',
    emailVerifiedAt: null,
    emailInAddress: 'ada@in.example.com',
    authProvider: 'password',
  };
  const entriesById = new Map<string, { entity: EntityName; record: SyncMetadata }>();
  entriesById.set(account.id, { entity: 'account', record: account });

  function listRecords<Entity extends EntityName>(entity: Entity): RecordsByEntity[Entity][] {
    return [...entriesById.values()]
      .filter((entry) => entry.entity === entity && !entry.record.deleted)
      .map((entry) => entry.record as RecordsByEntity[Entity]);
  }

  const context: AuthorizationContext = {
    now,
    userId: user.id,
    accountId: account.id,
    getZoneConverter: () => UTC_ZONE,
    getRecord: (entity, id) => entriesById.get(id)?.record as RecordsByEntity[typeof entity] | undefined,
    listTaskChildren: (entity, taskId) => listRecords(entity).filter((child) => child.taskId === taskId),
    listProjects: () => listRecords('project'),
  };

  function commitChanges(drafts: ChangeDraft[]): void {
    for (const draft of drafts) {
      const writes = applyAuthorizedChange({ ...draft, createdAt: now }, context);
      for (const write of writes) entriesById.set(write.record.id, write);
    }
  }

  function getSnapshot(): TransferSnapshot {
    return {
      user,
      account,
      reader: context,
      projects: listRecords('project'),
      categories: listRecords('category'),
      labels: listRecords('label'),
      templates: listRecords('template'),
      tasks: listRecords('task').filter((task) => !entriesById.get(task.scopeId)?.record.deleted),
    };
  }

  async function importFiles(textsByFileName: Record<string, string>) {
    const inputs = Object.entries(textsByFileName).map(([fileName, text]) => ({
      fileName,
      sizeBytes: text.length,
      readText: async () => text,
    }));
    const plan = await planImport(await readImportFiles(inputs, IMPORT_ENVIRONMENT), getSnapshot(), now);
    await commitImport(plan, commitChanges, () => {});
    return plan;
  }

  function getFirstId(entity: EntityName): string {
    const [record] = listRecords(entity);
    if (!record) throw new Error(`the account has no ${entity}`);
    return record.id;
  }

  const exportDocument = () => createExportDocument(getSnapshot(), now);

  /** The tasks with names in place of ids, which makes two accounts comparable. */
  async function listTasks() {
    const { tasks, projects, categories } = await exportDocument();
    const namesById = new Map([...projects, ...categories].map(({ id, name }) => [id, name]));
    return tasks.map(({ id, projectId, categoryIds, comments, ...fields }) => ({
      ...fields,
      projectName: namesById.get(projectId ?? '') ?? null,
      categoryNames: categoryIds.map((categoryId) => namesById.get(categoryId)),
      commentBodies: comments.map((comment) => comment.body),
    }));
  }

  return { commitChanges, importFiles, exportDocument, getFirstId, listRecords, listTasks };
}

/** Imports one file into a new account. */
export async function importFile(text: string, fileName = 'Garden.csv') {
  const fixture = createTransferFixture();
  const plan = await fixture.importFiles({ [fileName]: text });
  return { ...fixture, plan, tasks: await fixture.listTasks() };
}
