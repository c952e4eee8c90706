import { day, id, text } from '../http/schemas.js';
import { writeRoutes } from '../records/routes.js';
import { createBody } from '../records/writes.js';
import { endFocus, setFocus } from './focus.js';

const focus = createBody({ classroomId: id, title: text, topic: text.nullish(), reviewOn: day });

export async function focusRoutes(app) {
  writeRoutes(app, [
    ['POST /focuses', 'lead', 'Make a strategy the room’s focus', setFocus, focus],
    ['POST /focuses/:id/end', 'lead', 'End a focus', endFocus],
  ]);
}
