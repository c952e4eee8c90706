import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

// Brotli's best setting would take half a minute on Skia's engine.
const brotliQuality = (bytes) => (bytes.length > 4_000_000 ? 9 : 11);

async function compress(path) {
  const bytes = await readFile(path);
  const params = { [constants.BROTLI_PARAM_QUALITY]: brotliQuality(bytes) };
  await writeFile(`${path}.gz`, await promisify(gzip)(bytes, { level: 9 }));
  await writeFile(`${path}.br`, await promisify(brotliCompress)(bytes, { params }));
}

/** The server sends these copies as they are, so it compresses nothing per request. */
export async function precompress(folder) {
  const names = await readdir(folder, { recursive: true });
  await Promise.all(
    names
      .filter((name) => /\.(js|wasm|ttf)$/.test(name))
      .map((name) => compress(join(folder, name))),
  );
}
