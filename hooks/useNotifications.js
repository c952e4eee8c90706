import { useInfiniteQuery } from '@tanstack/react-query';
import { ROUTES } from '@/config/routes';
import { useServices } from '@/contexts/ServicesContext';
import { useViewer } from '@/contexts/ViewerContext';
import { useAction } from './useAction';
import { usePagedRead } from './useRead';

// Even with push, since a phone may drop one and a school may run no gateway.
const POLL_EVERY_MS = 30_000;

/** The badge's number. While it is shown, the feed polls. */
export function useUnreadCount() {
  const { cache } = useServices();
  const { scope } = useViewer();
  const { data } = useInfiniteQuery({
    ...cache.pagedQuery(scope, ROUTES.notifications),
    refetchInterval: POLL_EVERY_MS,
  });
  return data?.pages[0].unread ?? 0;
}

export function useNotifications() {
  const { call, cache } = useServices();
  return {
    feed: usePagedRead(ROUTES.notifications),
    markAll: useAction({ path: ROUTES.markRead }),
    // Offline it stays unread, which loses nothing.
    markOne: ({ id }) =>
      call(ROUTES.markRead, { method: 'POST', body: { ids: [id] } }).then(
        () => cache.refresh(ROUTES.notifications),
        () => {},
      ),
  };
}
