import { LIMITS } from '@transom/domain/limits';
import yauzl from 'yauzl';
import { tooManyUnpackedBytes } from './limits.js';

/**
 * The XML files inside a workbook, by path. Sizes are added up before anything is unpacked, and yauzl
 * stops at once on a part that outgrows the size it declared.
 */
export async function unpackWorkbook(bytes) {
  const archive = await yauzl.fromBufferPromise(bytes, { lazyEntries: true });
  const entries = [];
  let unpackedBytes = 0;
  for await (const entry of archive.eachEntry()) {
    unpackedBytes += entry.uncompressedSize;
    if (unpackedBytes > LIMITS.importUnpackedBytes) throw tooManyUnpackedBytes();
    if (/\.xml(\.rels)?$/.test(entry.fileName)) entries.push(entry);
  }

  const parts = {};
  for (const entry of entries) {
    const stream = await archive.openReadStreamPromise(entry);
    parts[entry.fileName] = Buffer.concat(await stream.toArray());
  }
  return parts;
}
