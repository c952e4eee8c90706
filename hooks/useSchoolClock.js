import { dayOf, wallClock } from '@transom/domain/calendar';
import { useViewer } from '@/contexts/ViewerContext';
import { showDate, showDay, showTime } from '@/utils/dates';
import { useMinute } from './useMinute';

/** Today, and days and instants in words, at the school wherever the phone is. */
export function useSchoolClock() {
  const { timeZone } = useViewer().school;
  const now = useMinute();
  const today = dayOf(now, timeZone);
  const day = (instant) => showDay(dayOf(instant, timeZone), today);
  return {
    timeZone,
    now,
    today,
    day,
    date: (date) => showDate(date, today),
    when: (instant) => `${day(instant)}, ${showTime(wallClock(instant, timeZone))}`,
  };
}
