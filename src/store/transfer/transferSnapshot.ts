import type { Account, Project, RecordReader, Tag, Task, Template, User } from '@daymark/domain';

import type { Workspace } from '../workspace';

/** The undeleted records of a workspace, with a reader that also sees the soft-deleted ones. */
export interface TransferSnapshot {
  user: User;
  account: Account;
  projects: readonly Project[];
  categories: readonly Tag[];
  labels: readonly Tag[];
  templates: readonly Template[];
  /** Excludes the tasks of a deleted project. */
  tasks: readonly Task[];
  reader: RecordReader;
}

/** Waits for the stored history, without which an export would be incomplete and an import would miss duplicates. */
export async function createTransferSnapshot(workspace: Workspace): Promise<TransferSnapshot> {
  await workspace.loadHistory();
  const { reader, userId, accountId } = workspace;
  const user = reader.getRecord('user', userId);
  const account = reader.getRecord('account', accountId);
  if (!user || !account) throw new Error(`the records of user ${userId} have not been downloaded`);
  return {
    user,
    account,
    reader,
    projects: reader.listRecords('project'),
    categories: reader.listRecords('category'),
    labels: reader.listRecords('label'),
    templates: reader.listRecords('template'),
    tasks: [...reader.listOpenTasks(), ...reader.listCompletedTasks()],
  };
}
