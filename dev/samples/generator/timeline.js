import { addDays, todayIn } from '@transom/domain/calendar';

/** A school year that is five months old today. Rounds are numbered, as seasons would not fit. */
export function timelineIn(timeZone) {
  const today = todayIn(timeZone);
  const day = (offset) => addDays(today, offset);
  const startsOn = day(-153);
  const firstYear = Number(startsOn.slice(0, 4));
  return {
    today,
    startsOn,
    year: `${firstYear}-${String(firstYear + 1).slice(2)}`,
    periods: [
      { name: 'Round 1', start: day(-140), end: day(-119) },
      { name: 'Round 2', start: day(-80), end: day(-59) },
      { name: 'Round 3', start: day(-18), end: day(10) },
      { name: 'Round 4', start: day(60), end: day(81) },
    ],
    eventDays: { joined: day(-98), moved: day(-42), left: day(-35), arrived: day(-3) },
  };
}

export const isWeekday = (day) => ![0, 6].includes(new Date(day).getUTCDay());

/** The period's weekdays that are already over. */
export function schoolDaysSoFar({ start, end }, today) {
  const days = [];
  for (let day = start; day <= end && day < today; day = addDays(day, 1)) days.push(day);
  return days.filter(isWeekday);
}
