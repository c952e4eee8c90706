import { join } from 'node:path';
import { exportApp, ROOT } from '../../scripts/expo.js';

const OUTPUT = '.cache/web';
/** The production entry, and the dev entry with its fake push service. */
const PROJECTS = { production: '.', dev: 'dev' };

export const webRootOf = (entry) => join(ROOT, PROJECTS[entry], OUTPUT);

export default async function buildBoth() {
  if (process.env.REUSE_BUILD) return;
  const env = { EXPO_PUBLIC_API_URL: '', EXPO_PUBLIC_DESK_URL: '' };
  for (const project of Object.values(PROJECTS)) {
    await exportApp({
      project,
      platform: 'web',
      output: OUTPUT,
      env,
      stdio: ['ignore', 'ignore', 'inherit'],
    });
  }
}
