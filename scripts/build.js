import { loadVariables } from '@transom/server/settings';
import { exportApp } from './expo.js';

const chosen = process.argv.slice(2);
for (const platform of chosen.length ? chosen : ['web', 'ios', 'android']) {
  await exportApp({ platform, output: `dist/${platform}` });
  if (platform !== 'web' && !loadVariables().EXPO_PUBLIC_API_URL) {
    console.warn(`EXPO_PUBLIC_API_URL is not set, so the ${platform} bundle can reach no server.`);
  }
}
