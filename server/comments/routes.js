import { z } from 'zod';
import { id, instant, text } from '../http/schemas.js';
import { readRoutes, writeRoutes } from '../records/routes.js';
import { createBody } from '../records/writes.js';
import { addComment, COMMENTS } from './comments.js';

const newComment = createBody({
  parentType: z.enum(['walkthrough', 'observation']),
  parentId: id,
  text,
  at: instant.optional(),
});

export async function commentRoutes(app) {
  readRoutes(app, COMMENTS);
  writeRoutes(app, [['POST /comments', 'comment', 'Add a comment', addComment, newComment]]);
}
