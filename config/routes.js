import { LIMITS } from '@transom/domain/limits';

export function withQuery(path, query = {}) {
  const pairs = Object.entries(query)
    .filter(([, value]) => value)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`);
  return pairs.length ? `${path}${path.includes('?') ? '&' : '?'}${pairs.join('&')}` : path;
}

const collection = (path) => ({
  list: (filters) => withQuery(path, filters),
  one: (id, part) => [path, encodeURIComponent(id), part].filter(Boolean).join('/'),
});

/** Every server address that the app calls. */
export const ROUTES = {
  config: '/config',
  requestCode: '/auth/code',
  verifyCode: '/auth/verify',
  signOut: '/auth/sign-out',
  me: '/me',
  pushToken: '/me/push-token',
  dashboard: '/dashboard',
  directory: '/directory',
  colleagues: withQuery('/colleagues', { limit: LIMITS.pageSize }),
  questions: withQuery('/questions', { limit: LIMITS.pageSize }),
  pendingRequests: '/requests?state=pending',
  notifications: '/notifications',
  markRead: '/notifications/read',
  attachments: collection('/attachments'),
  changes: collection('/changes'),
  classrooms: collection('/classrooms'),
  comments: collection('/comments'),
  consultations: collection('/consultations'),
  focuses: collection('/focuses'),
  incidents: collection('/incidents'),
  notes: collection('/notes'),
  observations: collection('/observations'),
  periods: collection('/periods'),
  recommendations: collection('/recommendations'),
  requests: collection('/requests'),
  students: collection('/students'),
  walkthroughs: collection('/walkthroughs'),
};
