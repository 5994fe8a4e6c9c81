import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** Runs the Expo CLI offline. Rejects with its error output if it exits with a non-zero code. */
export async function runExpo(
  projectDirectory: string,
  args: string[],
  variables: Record<string, string>,
): Promise<void> {
  await promisify(execFile)(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: projectDirectory,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...variables },
  });
}
