import type { Logger } from 'pino';
import { pool as createPool } from 'workerpool';

import type { MailTask, MailTaskResult } from './mailTask';
import { SmtpError } from './smtpError';

/** How a child process loads `mailWorker`: from the bundle, or from the source through a loader in `execArgv`. */
export interface MailWorkerEntry {
  path: string;
  execArgv: string[];
}

const MAX_WORKER_COUNT = 2;
const MAX_HEAP_MB = 256;
const PARSE_TIMEOUT_MS = 20_000;
/** Holds the headers and the start of the body, and is too small to exhaust a worker's heap. */
const FALLBACK_PREFIX_BYTES = 262_144;

/**
 * Some messages within the size limit take seconds and a gigabyte to parse. The workers are processes, because a
 * thread that exceeds its heap limit with one large allocation aborts the whole server.
 */
export function createMailWorkerPool({ path, execArgv }: MailWorkerEntry, logger: Logger) {
  const pool = createPool(path, {
    workerType: 'process',
    maxWorkers: MAX_WORKER_COUNT,
    emitStdStreams: true,
    forkOpts: { serialization: 'advanced', execArgv: [...execArgv, `--max-old-space-size=${MAX_HEAP_MB}`] },
  });
  const logOutput = (output: object) => logger.warn(output, 'Mail worker output');

  async function parseInWorker(source: Uint8Array, envelopeSender: string): Promise<MailTaskResult> {
    return pool.exec('readMailTask', [source, envelopeSender], { on: logOutput }).timeout(PARSE_TIMEOUT_MS);
  }

  async function parsePrefixAndAttachSource(source: Uint8Array, envelopeSender: string): Promise<MailTaskResult> {
    const result = await parseInWorker(source.subarray(0, FALLBACK_PREFIX_BYTES), envelopeSender);
    if ('refusal' in result || source.length <= FALLBACK_PREFIX_BYTES) return result;
    const sourceFile = { fileName: 'Full message.eml', mime: 'message/rfc822', content: source };
    return { task: { ...result.task, files: [sourceFile] } };
  }

  return {
    /** A message that exceeds the heap limit or the timeout becomes a task from its start, with the whole attached. */
    async readMailTask(source: Uint8Array, envelopeSender: string): Promise<MailTask> {
      const result = await parseInWorker(source, envelopeSender).catch((error: unknown) => {
        logger.warn({ err: error, byteCount: source.length }, 'Mail worker failed');
        return parsePrefixAndAttachSource(source, envelopeSender);
      });
      if ('refusal' in result) throw new SmtpError(result.refusal.responseCode, result.refusal.message);
      return result.task;
    },
    async close(): Promise<void> {
      await pool.terminate();
    },
  };
}

export type MailWorkerPool = ReturnType<typeof createMailWorkerPool>;
