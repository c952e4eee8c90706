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
  return `${period.name} has ${listed(counts)}`;
}

/**
 * Tells the principals of an import into `periods`. It counts today's children and not the file's
 * rows, like the periods screen that it opens, which shows this year only.
 */
export async function notifyOfResults({ tx, environment }, periods) {
  const school = { ...environment, environmentId: environment.id };
  const roster = (await readRosterIds(tx, school)).flatMap(({ studentIds }) => studentIds);
  const counts = [];
  for (const period of periods) {
    if (period.year === environment.year) counts.push(await describeCounts(tx, period, roster));
  }
  const names = listed(periods.map((period) => periodLabel(period, environment)));
  const standing = `Of ${countedChildren(roster.length)} on the roster, ${counts.join('; ')}.`;
  const body = `Results imported for ${names}.${counts.length > 0 ? ` ${standing}` : ''}`;
  await notify(tx, school, { to: PRINCIPALS, kind: 'validation', targetPath: '/periods', body });
}
