import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { hintEagerCompile } from './compileHint.js';
import { precompress } from './precompress.js';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Starts Expo's command line, which then needs no account and no internet. */
export const startExpo = (args, { env, ...options } = {}) =>
  spawn(process.execPath, [EXPO_CLI, ...args], {
    cwd: ROOT,
    stdio: 'inherit',
    ...options,
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      ...env,
    },
  });

/** Exports a production bundle. `output` is relative to the project's folder. */
export async function exportApp({ project = '.', platform, output, ...options }) {
  // The web build talks to the server that serves it, whatever address the phones are given.
  const env = platform === 'web' && { EXPO_PUBLIC_API_URL: '' };
  // Without --clear, an earlier version number and API address would stay in the bundle.
  const expo = startExpo(
    ['export', '--clear', '--platform', platform, '--output-dir', output, project],
    { ...options, env },
  );
  const [status] = await once(expo, 'exit');
  if (status !== 0) throw new Error(`The ${platform} export failed.`);
  if (platform !== 'web') return;
  await hintEagerCompile(join(ROOT, project, output));
  await precompress(join(ROOT, project, output));
}
