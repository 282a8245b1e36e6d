import { execFile, execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';

/** Debian keeps the server's programs off PATH, in one directory for each version. */
const DEBIAN_ROOT = '/usr/lib/postgresql';

function findProgramDirectory(): string {
  const versions = existsSync(DEBIAN_ROOT) ? readdirSync(DEBIAN_ROOT).sort((left, right) => +right - +left) : [];
  const candidates = [
    ...versions.map((version) => join(DEBIAN_ROOT, version, 'bin')),
    ...(process.env.PATH ?? '').split(delimiter),
  ];
  const directory = candidates.find((candidate) => existsSync(join(candidate, 'initdb')));
  if (!directory) throw new Error(`The fault tests need PostgreSQL's initdb on PATH or under ${DEBIAN_ROOT}`);
  return directory;
}

/** PostgreSQL refuses to run as root, so root runs it as `nobody`. */
function getUnprivilegedIds(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const readId = (flag: string) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: readId('-u'), gid: readId('-g') };
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** A PostgreSQL cluster of its own on loopback, so that a test may crash it. */
export async function startCluster() {
  const programDirectory = findProgramDirectory();
  const ids = getUnprivilegedIds();
  const directory = await mkdtemp(join(tmpdir(), 'daymark-cluster-'));
  if (ids) await chown(directory, ids.uid, ids.gid);
  const port = await findFreePort();

  // The environment holds none of the caller's PG* variables, which describe another cluster.
  const runProgram = (name: string, ...programArguments: string[]) =>
    promisify(execFile)(join(programDirectory, name), programArguments, {
      ...ids,
      cwd: directory,
      env: { PATH: process.env.PATH, PGDATA: join(directory, 'data'), LC_ALL: 'C' },
    });
  const serverOptions = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories=`;
  const start = () => runProgram('pg_ctl', 'start', '--wait', '--log=postgres.log', '-o', serverOptions);
  /** Stops without a checkpoint, so the next start recovers from the write-ahead log. */
  const crash = () => runProgram('pg_ctl', 'stop', '--mode=immediate');
  /** Stops as a planned restart does: each session receives an error before it is disconnected. */
  const stop = () => runProgram('pg_ctl', 'stop', '--mode=fast');

  await runProgram('initdb', '--username=daymark', '--auth=trust', '--encoding=UTF8', '--no-sync');
  await start();

  return {
    url: `postgresql://daymark@127.0.0.1:${port}/postgres`,
    start,
    crash,
    stop,
    /** Returns the function that restores the dump, which replaces the whole database. */
    async dumpDatabase(databaseUrl: string): Promise<() => Promise<unknown>> {
      await runProgram('pg_dump', '--format=custom', '--file=backup.dump', databaseUrl);
      return () => runProgram('pg_restore', '--clean', '--create', `--dbname=${this.url}`, 'backup.dump');
    },
    async remove(): Promise<void> {
      await crash();
      await rm(directory, { recursive: true });
    },
  };
}

export type Cluster = Awaited<ReturnType<typeof startCluster>>;
