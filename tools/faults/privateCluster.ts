import { execFile, execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir, userInfo } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { findFreePort } from './findFreePort';

/** `fast` is an orderly shutdown. `immediate` is a crash, so the next start replays the write-ahead log. */
export type ShutdownMode = 'fast' | 'immediate';

export interface PrivateCluster {
  databaseUrl: string;
  startServer: () => Promise<void>;
  stopServer: (mode: ShutdownMode) => Promise<void>;
  deleteCluster: () => Promise<void>;
}

function readOutput(command: string, ...commandArguments: string[]): string {
  return execFileSync(command, commandArguments, { encoding: 'utf8' }).trim();
}

/** PostgreSQL refuses to run as root. */
function getClusterOwner(): { uid: number; gid: number } {
  const { uid, gid } = userInfo();
  if (uid !== 0) return { uid, gid };
  return { uid: Number(readOutput('id', '-u', 'nobody')), gid: Number(readOutput('id', '-g', 'nobody')) };
}

/** Creates a stopped cluster in a temporary directory. Its server listens on a free loopback port only. */
export async function createPrivateCluster(): Promise<PrivateCluster> {
  const programDirectory = readOutput('pg_config', '--bindir');
  const dataDirectory = await mkdtemp(join(tmpdir(), 'plotling-cluster-'));
  const port = await findFreePort();
  const owner = getClusterOwner();
  const serverOptions = `-h 127.0.0.1 -p ${port} -k ''`;

  async function runProgram(name: string, ...programArguments: string[]): Promise<void> {
    const options = { ...owner, cwd: dataDirectory, env: { PGDATA: dataDirectory, LC_ALL: 'C' } };
    await promisify(execFile)(join(programDirectory, name), programArguments, options);
  }
  const stopServer = (mode: ShutdownMode): Promise<void> => runProgram('pg_ctl', 'stop', `--mode=${mode}`);

  await chown(dataDirectory, owner.uid, owner.gid);
  await runProgram('initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-sync');
  return {
    databaseUrl: `postgres://postgres@127.0.0.1:${port}/postgres`,
    startServer: () => runProgram('pg_ctl', 'start', '--log=server.log', `--options=${serverOptions}`),
    stopServer,
    async deleteCluster() {
      if (existsSync(join(dataDirectory, 'postmaster.pid'))) await stopServer('immediate');
      await rm(dataDirectory, { recursive: true });
    },
  };
}
