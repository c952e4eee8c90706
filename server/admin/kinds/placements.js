// What the classroom, since and left_on cells of a students file do to a child's RoomHistory.

function enterFirstRoom({ environment }, history, { classroom, since }) {
  const { yearStartsOn, rosterDay } = environment;
  const startsLater = since > rosterDay;
  if (!startsLater) history.enter(classroom.id, yearStartsOn);
  if (since > yearStartsOn) history.enter(classroom.id, since);
}

function moveOnDate(run, history, row) {
  const { classroom, since } = row.values;
  const { year, yearStartsOn } = run.environment;
  if (since >= yearStartsOn) {
    history.enter(classroom.id, since);
  } else if (history.roomOn(yearStartsOn) !== classroom.id) {
    const cause = `a move to ${classroom.name} on ${since} is before ${year}, which starts on ${yearStartsOn}.`;
    run.problem(row, 'since', cause);
  }
}

function moveToday(run, history, row) {
  const { classroom, left_on: leftOn } = row.values;
  const { rosterDay } = run.environment;
  const goneSince = leftOn && leftOn <= rosterDay ? leftOn : history.goneSince(rosterDay);
  // Going back to a room or to the school needs a date, so that an old file undoes nothing.
  if (history.hasBeenIn(classroom.id, rosterDay) || (goneSince && !leftOn)) return;
  if (goneSince) {
    const cause = `the child left on ${goneSince}, so the move to ${classroom.name} needs its date.`;
    run.problem(row, 'since', cause);
  } else {
    history.enter(classroom.id, rosterDay);
  }
}

function leaveBeforeTheYear(run, history, row) {
  const { left_on: leftOn } = row.values;
  const { year, yearStartsOn } = run.environment;
  // Taken as it stands, a mistyped year would remove the child from every roster of this one.
  if (leftOn < yearStartsOn && history.roomOn(yearStartsOn)) {
    const cause = `${leftOn} is before ${year}. If the child never came this year, write ${yearStartsOn}.`;
    run.problem(row, 'left_on', cause);
  }
  history.leave(yearStartsOn);
}

/** A row that gives the arrival that a withdrawal called off is an old one. A return comes later. */
function isCalledOff(history, { since, left_on: leftOn }) {
  if (!history.withdrawnOn || leftOn !== undefined) return false;
  return since ? since <= history.withdrawnOn : history.stays.length === 0;
}

/** For a child who never came, another leaving day with no return before it replaces the first. */
const correctsWithdrawal = (history, { since, left_on: leftOn }) =>
  Boolean(leftOn) && history.stays.length === 0 && !(since > history.withdrawnOn);

/** The child arrives on the day that was called off, unless the row gives another or they leave by then. */
function reinstate({ environment }, history, withdrawnOn, { classroom, since, left_on: leftOn }) {
  const day = [since ?? withdrawnOn, environment.yearStartsOn].sort().at(-1);
  if (!leftOn || day < leftOn) history.enter(classroom.id, day);
}

function applyRow(run, history, row) {
  const { classroom, since, left_on: leftOn } = row.values;
  if (since && leftOn && leftOn < since) {
    return run.problem(row, 'left_on', `${leftOn} is before the row’s since, ${since}.`);
  }
  if (leftOn && leftOn <= run.environment.yearStartsOn)
    return leaveBeforeTheYear(run, history, row);
  if (isCalledOff(history, row.values)) return;
  const { withdrawnOn } = history;
  if (leftOn === null || correctsWithdrawal(history, row.values)) history.undoLeaving();

  if (!classroom) run.requireForNew(row, 'since', since ? ['classroom'] : []);
  else if (history.isEmpty && withdrawnOn) reinstate(run, history, withdrawnOn, row.values);
  else if (history.isEmpty) enterFirstRoom(run, history, row.values);
  else if (since) moveOnDate(run, history, row);
  else moveToday(run, history, row);

  if (leftOn) history.leave(leftOn);
}

/** Says so where the roster will not be what the child's last row might lead the office to expect. */
function noteSurprises(run, history, label, values) {
  const { classroom, since, left_on: leftOn } = values;
  const { rosterDay, yearStartsOn } = run.environment;
  const { stays } = history;
  if (isCalledOff(history, values)) {
    const advice = 'write CLEAR in left_on, or a later day in since';
    run.note(`Withdrawn before arriving, and not put back (${advice})`, label);
    return;
  }
  if (classroom && !since && !leftOn && history.roomOn(rosterDay) !== classroom.id) {
    const outcome = history.goneSince(rosterDay)
      ? 'Not put back on the roster after leaving'
      : 'Not moved back to a room they have left';
    run.note(`${outcome} (give the date in a since column)`, `${label}: ${classroom.name}`);
  }
  if (!classroom && leftOn === undefined) run.note('No room in the file, so not moved', label);
  if (classroom && since > rosterDay) {
    run.note('Not in that room until a later day', `${label}: ${classroom.name} from ${since}`);
  }
  if (leftOn && stays.length === 0) run.note('Left before this year, so on no roster', label);
  const comeback = leftOn && stays.find((stay) => stay.startsOn > leftOn);
  if (comeback) {
    const heading = 'On the roster again after left_on, because of a later move';
    run.note(heading, `${label}: from ${comeback.startsOn}`);
  }
  const restated = stays.find((stay) => stay.restatedOn.includes(since));
  if (restated?.startsOn > yearStartsOn) {
    const heading = 'Already in that room from an earlier day, which stands';
    run.note(heading, `${label}: from ${restated.startsOn}`);
  }
}

/** Applies one child's rows, earliest first. Rows with the same `since` must agree. */
export function applyPlacements(run, history, label, rows) {
  const sinceOf = (values) => values.since ?? '';
  const placements = run
    .merge(rows, sinceOf, ['classroom', 'left_on'])
    .sort((a, b) => (sinceOf(a.values) < sinceOf(b.values) ? -1 : 1));
  for (const row of placements) applyRow(run, history, row);
  noteSurprises(run, history, label, placements.at(-1).values);
}
