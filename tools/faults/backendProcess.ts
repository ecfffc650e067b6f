import { spawn, type ChildProcess } from 'node:child_process';
import { join } from 'node:path';
import { waitUntil } from './waitUntil';

export const BACKEND_DIRECTORY = join(import.meta.dirname, '../../backend');

const REPORTED_OUTPUT_LENGTH = 2000;

/** An entry file of the production build. `fileName` is also its `application_name` in PostgreSQL. */
export class BackendProcess {
  private child: ChildProcess | undefined;
  private output = '';

  constructor(
    readonly fileName: string,
    private readonly environment: Record<string, string>,
  ) {}

  private isRunning(): boolean {
    return this.child?.exitCode === null && this.child.signalCode === null;
  }

  assertRunning(): void {
    if (!this.isRunning())
      throw new Error(`${this.fileName} exited:\n${this.output.slice(-REPORTED_OUTPUT_LENGTH)}`);
  }

  async startProcess(): Promise<void> {
    const child = spawn(process.execPath, [join(BACKEND_DIRECTORY, 'dist', this.fileName)], {
      env: { ...this.environment, LOG_LEVEL: 'info', PGAPPNAME: this.fileName },
    });
    this.child = child;
    this.output = '';
    for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (this.output += chunk));
    await waitUntil(
      `${this.fileName} has started`,
      () => !this.isRunning() || this.output.includes('Process started'),
    );
    this.assertRunning();
  }

  async killProcess(): Promise<void> {
    this.child?.kill('SIGKILL');
    await waitUntil(`${this.fileName} has exited`, () => !this.isRunning());
  }
}
