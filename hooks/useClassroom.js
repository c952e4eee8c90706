import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { ROUTES, withQuery } from '@/config/routes';
import { useRead } from './useRead';

/** A room's profile, and its name and stage even where only the dashboard has ever been read. */
export function useRoom(id) {
  const profile = useRead(ROUTES.classrooms.one(id, 'profile'));
  const dashboard = useRead(ROUTES.dashboard, { enabled: profile.error?.status === 0 });
  const room = profile.data?.classroom ?? dashboard.data?.classrooms.find((one) => one.id === id);
  return { profile, room };
}

/** A room's profile for the pair of periods that the principal has chosen, if any. */
export function useClassroom(id) {
  const { profile: usual, room } = useRoom(id);
  const [periods, choosePeriods] = useState(null);
  const chosen = useRead(withQuery(ROUTES.classrooms.one(id, 'profile'), periods ?? {}), {
    enabled: Boolean(periods),
    placeholderData: keepPreviousData,
  });
  // If the chosen pair can't be read, the usual one stays up and names its own periods.
  const profile = periods ? { ...chosen, data: chosen.data ?? usual.data } : usual;
  return { profile, room, choosePeriods };
}
