import { keepPreviousData } from '@tanstack/react-query';
import { filterBySearch } from '@transom/domain/text';
import { useState } from 'react';
import { ROUTES } from '@/config/routes';
import { useViewer } from '@/contexts/ViewerContext';
import { useListWithUnsent } from './useOutbox';

/** The Notes tab. The notes on the phone answer at once, offline too, and the server adds older matches. */
export function useNotes() {
  const { uid } = useViewer();
  const [scope, setScope] = useState(null);
  const [search, setSearch] = useState('');
  const latest = useListWithUnsent('note', ROUTES.notes.list());
  const asksServer = Boolean(latest.readMore && (scope || search.trim()));
  const older = useListWithUnsent(
    'note',
    ROUTES.notes.list({ scope, search: search.trim() }),
    null,
    {
      enabled: asksServer,
      ...(asksServer && { persister: undefined, placeholderData: keepPreviousData }),
    },
  );

  const inScope = (note) =>
    ({
      mine: note.authorUid === uid,
      shared: note.sharedWith?.includes(uid),
      public: note.visibility === 'public',
    })[scope];
  const known = latest.data ?? [];
  const more =
    (asksServer && older.data?.filter(({ id }) => !known.some((note) => note.id === id))) || [];
  const notes = filterBySearch(
    [...known, ...more],
    search,
    ({ title, body }) => `${title} ${body}`,
  ).filter((note) => !scope || inScope(note));
  const paging = asksServer && { readMore: older.readMore, readingMore: older.readingMore };
  return { read: { ...latest, ...paging }, notes, scope, setScope, search, setSearch };
}
