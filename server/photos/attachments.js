import { seesNote } from '../access/records.js';
import { raw, sql } from '../db/sql.js';
import { forbidden, found, notFound } from '../http/refusals.js';
import { createOnce } from '../records/writes.js';

export const PHOTO_TYPE = 'image/jpeg';

const UPLOADS = {
  table: 'attachments',
  what: 'photo',
  select: (viewer) => sql`
    SELECT id, '/attachments/' || id AS path, ${PHOTO_TYPE}::text AS mime, octet_length(image) AS bytes
    FROM attachments WHERE environment_id = ${viewer.environmentId}`,
};

export async function storePhoto(db, viewer, upload, bytes) {
  // The image library is large, so a server loads it with its first photo.
  const { preparePhoto } = await import('./preparePhoto.js');
  const photo = await preparePhoto(bytes);
  // Uploads whose record never came. A phone keeps its own copy until the record is saved.
  await db.rows(sql`
    DELETE FROM attachments WHERE environment_id = ${viewer.environmentId}
      AND note_id IS NULL AND observation_id IS NULL AND at < now() - interval '7 days'`);
  return createOnce(db, viewer, UPLOADS, upload, (tx, insert) => insert(photo));
}

/** A photo's bytes, for those who may read its record. */
export async function readPhoto(db, viewer, id, size) {
  const photo = await db.row(sql`
    SELECT a.${raw(size === 'thumbnail' ? 'thumbnail' : 'image')} AS bytes,
      CASE WHEN n.id IS NOT NULL THEN ${seesNote(viewer)}
        ELSE a.observation_id IS NOT NULL OR a.author_id = ${viewer.uid} END AS visible
    FROM attachments a LEFT JOIN notes n ON n.id = a.note_id
    WHERE a.id = ${id} AND a.environment_id = ${viewer.environmentId}`);
  if (!found(photo, 'photo').visible) throw forbidden('This photo is private.');
  return photo.bytes;
}

/** `owner` is 'note_id' or 'observation_id'. */
export const attachmentIds = (owner, recordColumn) =>
  raw(`ARRAY(SELECT id FROM attachments WHERE ${owner} = ${recordColumn} ORDER BY position)`);

/** Makes `ids` a record's photos: its present ones, and the viewer's own uploads. */
export async function setPhotos(tx, viewer, owner, recordId, ids) {
  const column = raw(owner);
  await tx.rows(sql`DELETE FROM attachments WHERE ${column} = ${recordId} AND id <> ALL (${ids})`);
  const attached = await tx.rows(sql`
    UPDATE attachments SET ${column} = ${recordId}, position = array_position(${ids}::uuid[], id)
    WHERE id = ANY (${ids}) AND environment_id = ${viewer.environmentId} AND (${column} = ${recordId}
      OR (author_id = ${viewer.uid} AND note_id IS NULL AND observation_id IS NULL))
    RETURNING id`);
  if (attached.length < ids.length) throw notFound('photo');
}
