import { exportApp } from './expo.js';

const chosen = process.argv.slice(2);
for (const platform of chosen.length ? chosen : ['web', 'ios', 'android']) {
  await exportApp({ platform, output: `dist/${platform}` });
}
