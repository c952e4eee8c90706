import { APP_ROLES, COACH_ROLES, ROLES } from '@transom/domain/roles';

export const ANYONE = 'anyone';
export const OWN_ACCOUNT = 'ownAccount';

/**
 * The roles that hold each permission inside an environment they belong to. Every route names one
 * of these, or ANYONE or OWN_ACCOUNT; a route that names none is refused. records.js narrows what
 * a permitted role sees.
 */
export const PERMISSIONS = {
  readSchool: APP_ROLES,
  readChildren: ROLES,
  readNotifications: ROLES,
  comment: APP_ROLES,
  lead: ['principal'],
  requestConsultation: ['principal', 'teacher'],
  teach: ['teacher'],
  coach: COACH_ROLES,
};
