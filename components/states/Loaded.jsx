import { useMinute } from '@/hooks/useMinute';
import { useOnline } from '@/hooks/useOnline';
import { isGone } from '@/services/readCache';
import { showAgo } from '@/utils/dates';
import { Button, TextButton } from '../Button';
import { Notice } from '../Panel';
import { Blank } from './Blank';
import { Skeleton } from './Skeleton';

function SavedCopyNotice({ read, online }) {
  const now = useMinute();
  const age = read.readAt
    ? `updated ${showAgo(read.readAt, now)}`
    : 'showing what is on this phone';
  return (
    <Notice
      tone="amber"
      icon="cloud-offline"
      text={`${online ? 'Couldn’t refresh' : 'Offline'} · ${age}`}
    >
      <TextButton snug title="Retry" onPress={read.refresh} />
    </Notice>
  );
}

/** Says how old a read is, whenever it may be out of date. */
export function Freshness({ read }) {
  const online = useOnline();
  return read.data && (read.error || (!online && read.readAt > 0)) ? (
    <SavedCopyNotice read={read} online={online} />
  ) : null;
}

/** What stands in for a read that has no data: why not, or a skeleton while it is on its way. */
export function NotLoaded({ read: { error, refresh }, skeleton }) {
  if (!error) return <Skeleton of={skeleton} />;
  if (isGone(error)) {
    const text =
      error.status === 403
        ? error.message
        : 'It was removed, or it belongs to another school or year.';
    return <Blank icon="eye-off" title="No longer available" text={text} />;
  }
  return (
    <Blank icon="cloud-offline" title="This couldn’t be loaded" text={error.message}>
      <Button title="Retry" icon="refresh" onPress={refresh} />
    </Blank>
  );
}

/** Renders `children(data)` once there is data, fresh or saved. */
export function Loaded({ read, skeleton, children }) {
  if (!read.data) return <NotLoaded read={read} skeleton={skeleton} />;
  return (
    <>
      <Freshness read={read} />
      {children(read.data)}
    </>
  );
}
