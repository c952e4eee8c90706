import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { exportApp, ROOT } from './expo.js';

const PLATFORMS = ['web', 'ios', 'android'];
// Brotli's best setting would take half a minute on Skia's engine.
const brotliQuality = (bytes) => (bytes.length > 4_000_000 ? 9 : 11);

/** The server sends these copies as they are, so it compresses nothing per request. */
async function precompress(folder) {
  const names = await readdir(folder, { recursive: true });
  for (const name of names.filter((one) => /\.(js|wasm|ttf)$/.test(one))) {
    const path = join(folder, name);
    const bytes = await readFile(path);
    const params = { [constants.BROTLI_PARAM_QUALITY]: brotliQuality(bytes) };
    await writeFile(`${path}.gz`, await promisify(gzip)(bytes, { level: 9 }));
    await writeFile(`${path}.br`, await promisify(brotliCompress)(bytes, { params }));
  }
}

const chosen = process.argv.slice(2);
for (const platform of chosen.length ? chosen : PLATFORMS) {
  // The web build talks to the server that serves it, whatever address the phones are given.
  const env = platform === 'web' ? { EXPO_PUBLIC_API_URL: '' } : {};
  await exportApp({ platform, output: `dist/${platform}`, env });
  if (platform === 'web') await precompress(join(ROOT, 'dist/web'));
}
