import type { Account, Project, RecordReader, Tag, Task, Template, User } from '@daymark/domain';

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
