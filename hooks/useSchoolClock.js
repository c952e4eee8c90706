import { dayOf, todayIn, wallClock } from '@transom/domain/calendar';
import { useSyncExternalStore } from 'react';
import { useViewer } from '@/contexts/ViewerContext';
import { showDay, showTime } from '@/utils/dates';

function everyMinute(onTick) {
  const timer = setInterval(onTick, 60_000);
  return () => clearInterval(timer);
}

/** Today, and instants in words, at the school wherever the phone is. */
export function useSchoolClock() {
  const { timeZone } = useViewer().school;
  const today = useSyncExternalStore(everyMinute, () => todayIn(timeZone));
  const day = (instant) => showDay(dayOf(instant, timeZone), today);
  return {
    timeZone,
    today,
    day,
    when: (instant) => `${day(instant)}, ${showTime(wallClock(instant, timeZone))}`,
  };
}
