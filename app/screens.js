import { ChildIncidentsScreen } from './behavior/ChildIncidentsScreen';
import { IncidentFormScreen } from './behavior/IncidentFormScreen';
import { IncidentScreen } from './behavior/IncidentScreen';
import { RecommendationScreen } from './behavior/RecommendationScreen';
import { RequestFormScreen } from './behavior/RequestFormScreen';
import { RequestScreen } from './behavior/RequestScreen';
import { ChildScreen } from './classroom/ChildScreen';
import { ClassroomScreen } from './classroom/ClassroomScreen';
import { RoomDetailsScreen } from './classroom/RoomDetailsScreen';
import { NoteFormScreen } from './notes/NoteFormScreen';
import { NoteScreen } from './notes/NoteScreen';
import { HistoryScreen } from './school/HistoryScreen';
import { PeriodsScreen } from './school/PeriodsScreen';
import { SettingsScreen } from './school/SettingsScreen';
import { UnsentScreen } from './school/UnsentScreen';
import { BehaviorScreen } from './tabs/BehaviorScreen';
import { DashboardScreen } from './tabs/DashboardScreen';
import { NotesScreen } from './tabs/NotesScreen';
import { NotificationsScreen } from './tabs/NotificationsScreen';
import { MyWalkthroughsScreen } from './visits/MyWalkthroughsScreen';
import { ObservationFormScreen } from './visits/ObservationFormScreen';
import { ObservationScreen } from './visits/ObservationScreen';
import { WalkthroughFormScreen } from './visits/WalkthroughFormScreen';
import { WalkthroughScreen } from './visits/WalkthroughScreen';

// Each screen is named inside a function, so its code runs only when it is first opened.

export const TAB_SCREENS = {
  Dashboard: () => DashboardScreen,
  Behavior: () => BehaviorScreen,
  Notes: () => NotesScreen,
  Notifications: () => NotificationsScreen,
};

/** The screens that open over the tabs: name, address and screen. */
export const STACK_SCREENS = [
  ['Classroom', 'classrooms/:id', () => ClassroomScreen],
  ['RoomDetails', 'classrooms/:id/details', () => RoomDetailsScreen],
  ['Child', 'students/:id', () => ChildScreen],
  ['ChildIncidents', 'students/:id/incidents', () => ChildIncidentsScreen],
  ['MyWalkthroughs', 'walkthroughs', () => MyWalkthroughsScreen],
  ['Walkthrough', 'walkthroughs/:id', () => WalkthroughScreen],
  ['WalkthroughForm', 'write/walkthrough', () => WalkthroughFormScreen],
  ['Observation', 'observations/:id', () => ObservationScreen],
  ['ObservationForm', 'write/observation', () => ObservationFormScreen],
  ['Note', 'notes/:id', () => NoteScreen],
  ['NoteForm', 'write/note', () => NoteFormScreen],
  ['Request', 'requests/:id', () => RequestScreen],
  ['RequestForm', 'write/request', () => RequestFormScreen],
  ['Incident', 'incidents/:id', () => IncidentScreen],
  ['IncidentForm', 'write/incident', () => IncidentFormScreen],
  ['Recommendation', 'recommendations/:id', () => RecommendationScreen],
  ['History', 'history/:of/:id', () => HistoryScreen],
  ['Periods', 'periods', () => PeriodsScreen],
  ['Settings', 'settings', () => SettingsScreen],
  ['Unsent', 'unsent', () => UnsentScreen],
];

export const isForPrincipals = (path) => path.startsWith('write/') || path === 'walkthroughs';
