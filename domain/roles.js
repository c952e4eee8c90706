export const COACH_ROLES = ['coach', 'coachManager'];
export const APP_ROLES = ['principal', ...COACH_ROLES];
export const ROLES = [...APP_ROLES, 'teacher'];

export const ROLE_LABELS = {
  principal: 'Principal',
  coach: 'Behavior coach',
  coachManager: 'Coach manager',
  teacher: 'Teacher',
};
