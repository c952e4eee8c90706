import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { addEnvironment } from '@transom/server/admin/environments';
import { importFile } from '@transom/server/admin/importFile';
import Papa from 'papaparse';
import { generateSchool } from './generator/school.js';

/** Writes the CSV files a school's office would send, and lists them in import order. */
export async function writeSchool(folder, school) {
  const { environment, sheets } = generateSchool(school);
  await mkdir(folder, { recursive: true });
  const files = await Promise.all(
    sheets.map(async ({ kind, rows }, index) => {
      const file = join(folder, `${school.id}-${index + 1}-${kind}.csv`);
      await writeFile(file, Papa.unparse(rows));
      return { kind, file };
    }),
  );
  return { environment, files };
}

export async function loadSchool(db, school) {
  const folder = await mkdtemp(join(tmpdir(), 'transom-samples-'));
  try {
    const { environment, files } = await writeSchool(folder, school);
    await addEnvironment(db, environment);
    for (const { kind, file } of files) {
      await importFile(db, { environmentId: environment.id, kind, file });
    }
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
