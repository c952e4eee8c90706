// A day is 'YYYY-MM-DD' and a wall clock is 'YYYY-MM-DDTHH:mm', both in the school's time zone.

const DAY_MS = 24 * 60 * 60 * 1000;
const formatters = new Map();

function formatterFor(timeZone) {
  if (!formatters.has(timeZone)) {
    const two = '2-digit';
    const parts = { year: 'numeric', month: two, day: two, hour: two, minute: two };
    formatters.set(
      timeZone,
      new Intl.DateTimeFormat('en-US', { ...parts, hour12: false, timeZone }),
    );
  }
  return formatters.get(timeZone);
}

/** What the school's clocks showed at an instant. */
export function wallClock(instant, timeZone) {
  const shown = formatterFor(timeZone).format(new Date(instant));
  const [month, day, year, hour, minute] = shown.match(/\d+/g);
  // Some engines call the hour after midnight 24.
  return `${year}-${month}-${day}T${hour === '24' ? '00' : hour}:${minute}`;
}

/** The instant at which the school's clocks show `clock`. */
export function instantOf(clock, timeZone) {
  const wanted = Date.parse(`${clock}:00Z`);
  const corrected = (guess) => guess + wanted - Date.parse(`${wallClock(guess, timeZone)}:00Z`);
  // The second pass settles times near a daylight-saving change.
  return new Date(corrected(corrected(wanted))).toISOString();
}

export const dayOf = (instant, timeZone) => wallClock(instant, timeZone).slice(0, 10);

export const todayIn = (timeZone) => dayOf(Date.now(), timeZone);

export const addDays = (day, days) =>
  new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

export const mondayOf = (day) => addDays(day, -((new Date(day).getUTCDay() + 6) % 7));

/** Completed months, as an age is counted. */
export function monthsBetween(from, to) {
  const [fromYear, fromMonth, fromDay] = from.split('-').map(Number);
  const [toYear, toMonth, toDay] = to.split('-').map(Number);
  return (toYear - fromYear) * 12 + toMonth - fromMonth - (toDay < fromDay ? 1 : 0);
}
