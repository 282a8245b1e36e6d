import type { Logger } from 'pino';
import { pool as createPool } from 'workerpool';

import type { MailTask, MailTaskResult } from './mailTask';
import { SmtpError } from './smtpError';
import { createSourceFile } from './sourceFile';

/** How a child process loads `mailWorker`: from the bundle, or from the source through a loader in `execArgv`. */
export interface MailWorkerEntry {
  path: string;
  execArgv: string[];
}

const MAX_WORKER_COUNT = 2;
/** The pool discards an idle worker that was killed only when a message fails on it. */
const MAX_ATTEMPT_COUNT = MAX_WORKER_COUNT + 1;
/** A message stays queued when its sender disconnects, so the limit on connections does not bound the queue. */
const MAX_QUEUED_MESSAGE_COUNT = 50;
const MAX_HEAP_MB = 256;
const PARSE_TIMEOUT_MS = 20_000;
const EXIT_TIMEOUT_MS = 2000;
/** Holds the headers and the start of the body, and is too small to exhaust a worker's heap. */
const FALLBACK_PREFIX_BYTES = 262_144;

/** V8 aborts a process at its heap limit, and workerpool reports the signal only in the error's message. */
function isParserLimitError(error: unknown): boolean {
  return error instanceof Error && (error.name === 'TimeoutError' || error.message.includes('SIGABRT'));
}

/**
 * Some messages within the size limit take seconds and a gigabyte to parse. The workers are processes, because a
 * thread that exceeds its heap limit with one large allocation aborts the whole server.
 */
export function createMailWorkerPool({ path, execArgv }: MailWorkerEntry, logger: Logger) {
  const pool = createPool(path, {
    workerType: 'process',
    maxWorkers: MAX_WORKER_COUNT,
    maxQueueSize: MAX_QUEUED_MESSAGE_COUNT,
    emitStdStreams: true,
    forkOpts: { serialization: 'advanced', execArgv: [...execArgv, `--max-old-space-size=${MAX_HEAP_MB}`] },
  });
  const logOutput = (output: object) => logger.warn(output, 'Mail worker output');
  let isClosed = false;

  /** Retries when the message is not the cause, as after a shutdown signal that reached the workers too. */
  async function parseInWorker(source: Buffer, envelopeSender: string): Promise<MailTaskResult> {
    for (let attemptCount = 1; !isClosed; attemptCount++) {
      try {
        return await pool.exec('readMailTask', [source, envelopeSender], { on: logOutput }).timeout(PARSE_TIMEOUT_MS);
      } catch (error) {
        if (isParserLimitError(error) || attemptCount === MAX_ATTEMPT_COUNT) throw error;
      }
    }
    return { refusal: { responseCode: 451, message: 'Shutting down, retry later' } };
  }

  async function parsePrefixAndAttachSource(source: Buffer, envelopeSender: string): Promise<MailTaskResult> {
    const result = await parseInWorker(source.subarray(0, FALLBACK_PREFIX_BYTES), envelopeSender);
    if ('refusal' in result || source.length <= FALLBACK_PREFIX_BYTES) return result;
    return { task: { ...result.task, files: [createSourceFile(source)] } };
  }

  return {
    /** A message that exceeds the heap limit or the timeout becomes a task from its start, with the whole attached. */
    async readMailTask(source: Buffer, envelopeSender: string): Promise<MailTask> {
      const result = await parseInWorker(source, envelopeSender).catch((error: unknown) => {
        logger.warn({ err: error, byteCount: source.length }, 'Mail worker failed');
        return parsePrefixAndAttachSource(source, envelopeSender);
      });
      if ('refusal' in result) throw new SmtpError(result.refusal.responseCode, result.refusal.message);
      return result.task;
    },
    /** Abandons the messages that are still being parsed, so call it once no sender is connected. */
    async close(): Promise<void> {
      isClosed = true;
      // Without a timeout, the pool waits forever for the exit of a worker that has already exited.
      await pool
        .terminate(true, EXIT_TIMEOUT_MS)
        .catch((error) => logger.debug({ err: error }, 'Mail worker timed out'));
    },
  };
}

export type MailWorkerPool = ReturnType<typeof createMailWorkerPool>;
