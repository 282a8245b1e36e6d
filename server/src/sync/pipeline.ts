import type { PoolClient } from 'pg';

/**
 * `Promise.all` for statements sent together on one connection, which runs them in order. It throws the earliest
 * statement's error, because the later ones report only that the transaction is aborted.
 */
export async function awaitPipeline<Statements extends readonly unknown[] | []>(statements: Statements) {
  for (const result of await Promise.allSettled(statements)) {
    if (result.status === 'rejected') throw result.reason;
  }
  return Promise.all(statements);
}

/** Sends the statements that `issueStatements` starts in one socket write, where each would take a system call. */
export function sendInOneWrite<Statements extends readonly unknown[] | []>(
  client: PoolClient,
  issueStatements: () => Statements,
): Statements {
  const { stream } = client.connection;
  stream.cork();
  try {
    return issueStatements();
  } finally {
    stream.uncork();
  }
}
