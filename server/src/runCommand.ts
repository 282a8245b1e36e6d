import { StartupError } from './config';

/** Runs an entry point. On failure it exits with status 1, and prints a `StartupError` as one line. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  }
}
