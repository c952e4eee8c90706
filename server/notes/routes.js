import { z } from 'zod';
import { id, ids, optionalText } from '../http/schemas.js';
import { readRoutes, writeRoutes } from '../records/routes.js';
import { createBody, editBody } from '../records/writes.js';
import { NOTES } from './collection.js';
import { addNote, deleteNote, editNote, shareNote } from './notes.js';

const fields = {
  title: optionalText(),
  body: optionalText(),
  visibility: z.enum(['private', 'shared', 'public']),
  sharedWith: ids,
  attachmentIds: ids,
  classroomId: id.nullable(),
  studentId: id.nullable(),
  observationId: id.nullable(),
};

export async function noteRoutes(app) {
  readRoutes(app, NOTES);
  writeRoutes(app, [
    ['POST /notes', 'lead', 'Write a note', addNote, createBody(fields).partial()],
    ['PATCH /notes/:id', 'lead', 'Edit your note', editNote, editBody(fields)],
    ['DELETE /notes/:id', 'lead', 'Delete your note', deleteNote],
    ['POST /notes/:id/share', 'lead', 'Share your note', shareNote, z.object({ uids: ids })],
  ]);
}
