import { absenceRoutes } from './absences/routes.js';
import { accountRoutes } from './account/routes.js';
import { briefRoutes } from './brief/routes.js';
import { classroomRoutes } from './classrooms/routes.js';
import { commentRoutes } from './comments/routes.js';
import { consultationRoutes } from './consultations/routes.js';
import { dashboardRoutes } from './dashboard/routes.js';
import { focusRoutes } from './focus/routes.js';
import { historyRoutes } from './history/routes.js';
import { incidentRoutes } from './incidents/routes.js';
import { noteRoutes } from './notes/routes.js';
import { notificationRoutes } from './notifications/routes.js';
import { observationRoutes } from './observations/routes.js';
import { periodRoutes } from './periods/routes.js';
import { photoRoutes } from './photos/routes.js';
import { recommendationRoutes } from './recommendations/routes.js';
import { serviceRoutes } from './service/routes.js';
import { studentRoutes } from './students/routes.js';
import { walkthroughRoutes } from './walkthroughs/routes.js';

export const FEATURES = [
  serviceRoutes,
  accountRoutes,
  dashboardRoutes,
  classroomRoutes,
  studentRoutes,
  periodRoutes,
  walkthroughRoutes,
  observationRoutes,
  commentRoutes,
  noteRoutes,
  photoRoutes,
  historyRoutes,
  consultationRoutes,
  incidentRoutes,
  absenceRoutes,
  recommendationRoutes,
  notificationRoutes,
  focusRoutes,
  briefRoutes,
];
