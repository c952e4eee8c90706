import { join } from 'node:path';
import { exportApp, ROOT } from '../../scripts/expo.js';

const outputFor = (platform) => `.cache/${platform}`;
const built = new Set();

export const buildFolder = (project, platform = 'web') => join(ROOT, project, outputFor(platform));

/** Exports an Expo project once, apart from dist/, and gives its folder. REUSE_BUILD keeps the last export. */
export async function freshBuild(project, platform = 'web') {
  const folder = buildFolder(project, platform);
  if (!process.env.REUSE_BUILD && !built.has(folder)) {
    await exportApp({
      project,
      platform,
      output: outputFor(platform),
      stdio: ['ignore', 'ignore', 'inherit'],
    });
    built.add(folder);
  }
  return folder;
}
