import { ASSESSMENT_STATUSES } from '@transom/domain/periods';
import { countedChildren, listed } from '@transom/domain/text';
import { readRosterIds } from '../../classrooms/queries.js';
import { notify, PRINCIPALS } from '../../notifications/notify.js';
import { readStatuses } from '../../periods/periods.js';
import { periodLabel } from './resultPeriods.js';

const STATUS_WORDS = { notAssessed: 'not assessed' };

async function describeCounts(tx, period, roster) {
  const statuses = roster.map(await readStatuses(tx, period));
  const counts = ASSESSMENT_STATUSES.map((status) => {
    const { length } = statuses.filter((one) => one === status);
    return `${length} ${STATUS_WORDS[status] ?? status}`;
  });
  return `Of ${countedChildren(roster.length)} on the roster, ${period.name} has ${listed(counts)}.`;
}

/**
 * Tells the principals of an import into `periods`, with the counts of this year's latest among them.
 * It counts today's children and not the file's rows, like the periods screen that it opens.
 */
export async function notifyOfResults({ tx, environment }, periods) {
  const school = { ...environment, environmentId: environment.id };
  const roster = (await readRosterIds(tx, school)).flatMap(({ studentIds }) => studentIds);
  const latest = periods.findLast(({ year }) => year === environment.year);
  const names = listed(periods.map((period) => periodLabel(period, environment)));
  const standing = latest ? ` ${await describeCounts(tx, latest, roster)}` : '';
  const body = `Results imported for ${names}.${standing}`;
  await notify(tx, school, { to: PRINCIPALS, kind: 'validation', targetPath: '/periods', body });
}
