// All sample people, staff and children alike, are made up.
// The app's dev entry shows this list, so this file must import nothing from Node.

export const SAMPLE_LOGINS = [
  {
    email: 'principal@example.org',
    name: 'Dana Whitfield',
    role: 'principal',
    about: 'Principal of three schools; start with Riverbend',
  },
  {
    email: 'second.principal@example.org',
    name: 'Marcus Oyelaran',
    role: 'principal',
    about: 'Principal of Riverbend only',
  },
  {
    email: 'coach@example.org',
    name: 'Priya Raman',
    role: 'coach',
    about: 'Coach: reads and comments',
  },
  {
    email: 'coach.manager@example.org',
    name: 'Helen Voss',
    role: 'coachManager',
    about: 'Coach manager: reads and comments',
  },
  {
    email: 'maple.teacher@example.org',
    name: 'Rosa Alvarez',
    role: 'teacher',
    about: 'Maple’s teacher: uses the API, not this app',
  },
];
