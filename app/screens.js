import { innerScreen } from './innerScreen';
import { DashboardScreen } from './tabs/DashboardScreen';

/** Asked for when a screen is first opened, so its code doesn't run before then. */
export const screenNamed = (name) =>
  name === 'Dashboard' ? DashboardScreen : innerScreen(`${name}Screen`);

/** The screens that open over the tabs, and their addresses. */
export const STACK_PATHS = {
  Classroom: 'classrooms/:id',
  RoomDetails: 'classrooms/:id/details',
  Child: 'students/:id',
  ChildIncidents: 'students/:id/incidents',
  MyWalkthroughs: 'walkthroughs',
  Walkthrough: 'walkthroughs/:id',
  WalkthroughForm: 'write/walkthrough',
  Observation: 'observations/:id',
  ObservationForm: 'write/observation',
  Note: 'notes/:id',
  NoteForm: 'write/note',
  PastRequests: 'requests',
  Request: 'requests/:id',
  RequestForm: 'write/request',
  Incident: 'incidents/:id',
  IncidentForm: 'write/incident',
  Recommendation: 'recommendations/:id',
  History: 'history/:of/:id',
  Periods: 'periods',
  Settings: 'settings',
  Unsent: 'unsent',
};

export const isForPrincipals = (name) => name.endsWith('Form') || name === 'MyWalkthroughs';
