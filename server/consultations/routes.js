import { z } from 'zod';
import { id, instant, optionalText, text } from '../http/schemas.js';
import { readRoutes, writeRoutes } from '../records/routes.js';
import { createBody, editBody } from '../records/writes.js';
import { closeConsultation, enrollChild } from './cases.js';
import { CONSULTATIONS, REQUESTS, VISITS } from './collections.js';
import { approveRequest, declineRequest, remindPrincipals, submitRequest } from './requests.js';
import { scheduleVisit, updateVisit } from './visits.js';

const request = createBody({
  studentId: id,
  reason: text,
  state: z.literal('pending', { error: 'must be pending until a principal decides' }).optional(),
});
const decline = z.object({ reason: optionalText().default('') });
const status = z.enum(['scheduled', 'done', 'cancelled']);
const visit = createBody({
  studentId: id,
  scheduledAt: instant,
  status: status.default('scheduled'),
});
const visitEdit = editBody({ studentId: id, scheduledAt: instant, status });

export async function consultationRoutes(app) {
  for (const collection of [REQUESTS, CONSULTATIONS, VISITS]) readRoutes(app, collection);
  writeRoutes(app, [
    ['POST /requests', 'requestConsultation', 'Request a consultation', submitRequest, request],
    ['POST /requests/:id/approve', 'lead', 'Approve a request and enroll', approveRequest],
    ['POST /requests/:id/decline', 'lead', 'Decline a request', declineRequest, decline],
    ['POST /requests/:id/remind', 'teach', 'Notify the principal', remindPrincipals],
    ['POST /students/:id/enroll', 'coach', 'Enroll a child directly', enrollChild],
    ['POST /students/:id/close-consultation', 'coach', 'Close a consultation', closeConsultation],
    ['POST /visits', 'coach', 'Schedule a visit', scheduleVisit, visit],
    ['PATCH /visits/:id', 'coach', 'Move, finish or cancel a visit', updateVisit, visitEdit],
  ]);
}
