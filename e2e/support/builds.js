import { freshBuild } from '../../dev/testing/builds.js';

/** The production entry, and the dev entry with its fake push service. */
export const PROJECTS = { production: '.', dev: 'dev' };

export default async function buildBoth() {
  for (const project of Object.values(PROJECTS)) await freshBuild(project);
}
