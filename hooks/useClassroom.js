import { useMutation } from '@tanstack/react-query';
import { fold } from '@transom/domain/text';
import { useState } from 'react';
import { ROUTES, withQuery } from '@/config/routes';
import { useServices } from '@/contexts/ServicesContext';
import { useViewer } from '@/contexts/ViewerContext';
import { isGone } from '@/services/readCache';
import { sharePdf } from '@/services/sharePdf';
import { toast } from '@/utils/toast';
import { useRead } from './useRead';

const profilePath = (id, periods) => withQuery(ROUTES.classrooms.one(id, 'profile'), periods ?? {});

/**
 * A room's profile, for the pair of periods chosen if there is one. `room` has its name and stage
 * even where only the dashboard has ever been read.
 */
export function useClassroom(id) {
  const { cache } = useServices();
  const { scope } = useViewer();
  const [periods, setPeriods] = useState(null);
  const profile = useRead(profilePath(id, periods), { enabled: Boolean(id) });
  const dashboard = useRead(ROUTES.dashboard, { enabled: profile.error?.status === 0 });
  const listed = dashboard.data?.classrooms.find((room) => room.id === id);

  // The figures on screen stay, under their own periods' names, until the new ones are in.
  const choosePeriods = (pair) =>
    cache.client.ensureQueryData(cache.query(scope, profilePath(id, pair))).then(
      () => setPeriods(pair),
      ({ message }) => toast.problem(message),
    );
  return {
    profile,
    room: isGone(profile.error) ? undefined : (profile.data?.classroom ?? listed),
    choosePeriods,
  };
}

/** Fetches the brief for the figures on screen, and hands it to the share sheet. */
export function useBrief({ classroom, compared }, onShared) {
  const { call } = useServices();
  const periods = compared.chosen && { from: compared.from?.id, to: compared.to.id };
  const { mutate, isPending, error } = useMutation({
    async mutationFn(names) {
      const bytes = await call(
        withQuery(ROUTES.classrooms.one(classroom.id, 'brief.pdf'), { names, ...periods }),
        { bytes: true },
      );
      await sharePdf(
        `${fold(`${classroom.name} brief`)
          .match(/[a-z0-9]+/g)
          .join('-')}.pdf`,
        bytes,
      );
    },
    onSuccess: onShared,
  });
  return { share: mutate, busy: isPending, problem: error?.message };
}
