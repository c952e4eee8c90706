import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { sql } from '../db/sql.js';
import { assertLike, assertRefused, pluck, times } from './support/checks.js';
import { picture } from './support/photos.js';
import { add, tryToAdd } from './support/records.js';
import { addSchool, openServer } from './support/school.js';

const MB = 1024 * 1024;

const server = await openServer();
const school = await addSchool(server);
const { principal, secondPrincipal, coach } = school;
const jpeg = await picture(800, 600).jpeg().toBuffer();

const paddedTo = (bytes) => Buffer.concat([jpeg], bytes);
const served = async (path) => sharp(await principal.get(path)).metadata();

for (const format of ['jpeg', 'png', 'webp']) {
  test(`a ${format} picture is served as a JPEG, with a thumbnail`, async () => {
    const photo = await add(school, 'attachments', {
      file: await picture(800, 600)[format]().toBuffer(),
    });
    const { headers, body } = await principal.send('GET', photo.path);
    assertLike(photo, { mime: 'image/jpeg', bytes: body.length });
    assertLike(headers, { 'content-type': 'image/jpeg', 'x-content-type-options': 'nosniff' });
    assertLike(await served(photo.path), { format: 'jpeg', width: 800, height: 600 });
    assertLike(await served(`${photo.path}?size=thumbnail`), { width: 320, height: 320 });
  });
}

test('a photo is turned upright and loses its location', async () => {
  const file = await picture(40, 20)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '41/1 52/1 0/1' } })
    .jpeg()
    .toBuffer();
  assert.ok((await sharp(file).metadata()).exif);
  const { path } = await add(school, 'attachments', { file });
  for (const size of ['full', 'thumbnail']) {
    assertLike(await served(`${path}?size=${size}`), { width: 20, height: 40, exif: undefined });
  }
});

for (const [what, file, status, message] of [
  ['text called a JPEG', () => 'Dear diary', 422, /not a photo/],
  [
    'an SVG',
    () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    422,
    /not a photo/,
  ],
  ['a GIF', () => picture().gif().toBuffer(), 422, /not a photo/],
  ['half a JPEG', () => jpeg.subarray(0, jpeg.length / 2), 422, /not a photo/],
  ['an empty file', () => Buffer.alloc(0), 422, /not a photo/],
  ['a form with no file', () => null, 422, /field “file”/],
  ['a byte over 10 MB', () => paddedTo(10 * MB + 1), 413, /10 MB/],
  ['11 MB', () => paddedTo(11 * MB), 413, /10 MB/],
  ['51 megapixels', () => picture(8500, 6000).jpeg().toBuffer(), 413, /50 megapixels/],
]) {
  test(`${what} is refused with a clear message`, async () => {
    await assertRefused(tryToAdd(school, 'attachments', { file: await file() }), status, message);
  });
}

test('exactly 10 MB is taken', async () => {
  assertLike(await tryToAdd(school, 'attachments', { file: paddedTo(10 * MB) }), { status: 200 });
});

test('a record holds ten photos, in the order given', async () => {
  const ids = pluck(await times(11, () => add(school, 'attachments')), 'id');
  for (const kind of ['notes', 'observations']) {
    await assertRefused(tryToAdd(school, kind, { attachmentIds: ids }), 422, /at most 10 photos/);
  }
  const attachmentIds = ids.slice(1);
  assertLike(await add(school, 'notes', { attachmentIds }), { attachmentIds });
});

test('an upload is its author’s alone until it joins a record, and joins only one', async () => {
  const { id, path } = await add(school, 'attachments');
  const attachmentIds = [id];
  await assertRefused(coach.send('GET', path), 403);
  await assertRefused(
    secondPrincipal.send('POST', '/notes', { title: 'Mine', attachmentIds }),
    404,
  );
  await add(school, 'observations', { attachmentIds });
  assert.equal((await coach.send('GET', path)).status, 200);
  await assertRefused(tryToAdd(school, 'notes', { attachmentIds }), 404);
});

test('a photo taken off its record is removed, but not by an edit that is refused', async () => {
  const photo = await add(school, 'attachments');
  const { path } = await add(school, 'notes', { attachmentIds: [photo.id] });
  const toTeacher = { visibility: 'shared', sharedWith: [school.mapleTeacher.uid] };
  await assertRefused(principal.send('PATCH', path, { attachmentIds: [], ...toTeacher }), 404);
  assert.equal((await principal.send('GET', photo.path)).status, 200);
  await principal.patch(path, { attachmentIds: [] });
  await assertRefused(principal.send('GET', photo.path), 404);
});

test('an upload whose record never came is cleared after a week', async () => {
  const [stray, kept] = await times(2, () => add(school, 'attachments'));
  await add(school, 'notes', { attachmentIds: [kept.id] });
  await server.db.rows(sql`UPDATE attachments SET at = at - interval '8 days'`);
  await add(school, 'attachments');
  await assertRefused(principal.send('GET', stray.path), 404);
  assert.equal((await principal.send('GET', kept.path)).status, 200);
});
