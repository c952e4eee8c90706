import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import { useViewer } from '@/contexts/ViewerContext';
import { isGone } from '@/services/readCache';

const asRead = (query, data) => ({
  data: isGone(query.error) ? undefined : data,
  error: query.error,
  readAt: query.dataUpdatedAt,
  refresh: query.refetch,
});

/** A screen out of sight keeps its data, and reads nothing. */
const useWhileShown = ({ enabled = true, ...options } = {}) => ({
  ...options,
  enabled: useIsFocused() && enabled,
});

/** One answer from the server: the saved copy at once, read again whenever its screen is shown. */
export function useRead(path, options) {
  const { cache } = useServices();
  const { scope } = useViewer();
  const query = useQuery({ ...cache.query(scope, path), ...useWhileShown(options) });
  return asRead(query, query.data);
}

/** Like `useRead`, for a paged list. `data` holds the items of every page read so far. */
export function usePagedRead(path, options) {
  const { cache } = useServices();
  const { scope } = useViewer();
  const query = useInfiniteQuery({
    ...cache.pagedQuery(scope, path),
    ...useWhileShown(options),
  });
  const items = query.data?.pages.flatMap((page) => page.items);
  return {
    ...asRead(query, items),
    readMore: query.hasNextPage ? () => query.fetchNextPage({ cancelRefetch: false }) : null,
    readingMore: query.isFetchingNextPage,
  };
}
