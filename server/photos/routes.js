import multipart from '@fastify/multipart';
import { PHOTO_TOO_LARGE } from '@transom/domain/forms';
import { LIMITS } from '@transom/domain/limits';
import { z } from 'zod';
import { invalid, tooLarge } from '../http/refusals.js';
import { byId, id, route } from '../http/schemas.js';
import { PHOTO_TYPE, readPhoto, storePhoto } from './attachments.js';

const photoSize = z.object({ size: z.enum(['full', 'thumbnail']).default('full') });
const noFile = () =>
  invalid({ file: 'Send one photo as multipart form data, in the field “file”.' });

async function readUpload(request) {
  const upload = {};
  try {
    for await (const part of request.parts()) {
      const value = part.file ? await part.toBuffer() : part.value;
      if (part.fieldname === 'id') upload.id = value;
      if (part.fieldname === 'file' && part.file) upload.bytes = value;
    }
  } catch (error) {
    throw error.code === 'FST_REQ_FILE_TOO_LARGE' ? tooLarge(PHOTO_TOO_LARGE) : noFile();
  }
  if (!upload.bytes) throw noFile();
  const { data, error } = id.optional().safeParse(upload.id);
  if (error) throw invalid({ id: 'id: must be a UUID' });
  return { id: data, bytes: upload.bytes };
}

export async function photoRoutes(app) {
  await app.register(multipart, {
    limits: { fileSize: LIMITS.photoBytes, files: 1, fields: 5, fieldSize: 100 },
  });

  app.post(
    '/attachments',
    route('lead', 'Upload a photo in the field “file”, with an optional “id”', {
      consumes: ['multipart/form-data'],
      form: z.object({ id: id.optional(), file: z.file() }),
    }),
    async (request) => {
      const { bytes, ...upload } = await readUpload(request);
      return storePhoto(app.db, request.viewer, upload, bytes);
    },
  );

  app.get(
    '/attachments/:id',
    route('readSchool', 'A photo’s bytes', { params: byId, querystring: photoSize }),
    async ({ viewer, params, query }, reply) => {
      const bytes = await readPhoto(app.db, viewer, params.id, query.size);
      return reply.type(PHOTO_TYPE).send(bytes);
    },
  );
}
