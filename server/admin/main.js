import { resolve } from 'node:path';
import { Command, InvalidArgumentError, Option } from 'commander';
import { SettingsError } from '../settings.js';
import { DATE_ORDERS } from './cells/dates.js';
import { addEnvironment } from './environments.js';
import { eraseStudent } from './eraseStudent.js';
import { exportCsv } from './exportCsv.js';
import { examplesOf, KINDS_AND_COLUMNS, OVERVIEW } from './help.js';
import { importFile } from './importFile.js';
import { setMinVersion } from './minVersion.js';
import { AdminRefusal } from './refusal.js';
import * as report from './report.js';
import { removeRoomOrPeriod, renameRoomOrPeriod } from './roomsAndPeriods.js';
import { startYear } from './startYear.js';

async function perform(task, options, describe) {
  // Loaded late, so that --help and a mistyped option answer without the migration tools.
  const { withDatabase } = await import('./withDatabase.js');
  const { environment: environmentId, starts: startsOn, ...rest } = options;
  console.log(describe(await withDatabase((db) => task(db, { environmentId, startsOn, ...rest }))));
}

function addColumnChoice(choice, chosen = {}) {
  const [, ours, theirs] = choice.match(/^([^=]+)=(.*\S.*)$/) ?? [];
  if (!ours) throw new InvalidArgumentError('Write it as OURS=THEIRS, like student_id=local_id.');
  if (Object.hasOwn(chosen, ours)) throw new InvalidArgumentError(`${ours} is named twice.`);
  return { ...chosen, [ours]: theirs };
}

/** npm runs a script in the project's root, while a path is meant from where it was typed. */
const asTyped = (path) =>
  process.env.npm_lifecycle_event === 'admin' ? resolve(process.env.INIT_CWD ?? '', path) : path;

const program = new Command('npm run admin --')
  .description('Transom’s back office: schools, their files and their years.')
  .showHelpAfterError('Add --help to see the options and examples.')
  .addHelpText('after', `${KINDS_AND_COLUMNS}\n${OVERVIEW}`);

const command = (usage, description) => program.command(usage).description(description);

const schoolCommand = (usage, description) =>
  command(usage, description).requiredOption('--environment <id>', 'the school’s environment');

const STARTS = ['--starts <date>', 'the year’s first day as YYYY-MM-DD, if not July 1'];
const DRY_RUN = ['--dry-run', 'say what would happen, and store nothing'];

command('add-environment <id>', 'add a school')
  .requiredOption('--name <name>', 'a short name for the environment picker')
  .requiredOption('--school <name>', 'the school’s full name')
  .requiredOption('--time-zone <zone>', 'such as America/Chicago')
  .requiredOption('--year <year>', 'the current school year, such as 2026-27')
  .option(...STARTS)
  .action((id, { school: schoolName, ...rest }) =>
    perform(addEnvironment, { id, schoolName, ...rest }, report.describeEnvironment),
  );

schoolCommand('import <kind> <file>', 'import a CSV or .xlsx file: all of it, or nothing')
  .option(...DRY_RUN)
  .option('--column <OURS=THEIRS>', 'read their heading as our column; repeatable', addColumnChoice)
  .addOption(new Option('--date-order <order>', 'how to read 03/04/2026').choices(DATE_ORDERS))
  .option('--sheet <name>', 'which sheet of a workbook to read')
  .option('--withdraw-absent', 'students: withdraw, as of today, every child the file leaves out')
  .addHelpText('after', KINDS_AND_COLUMNS)
  .action((kind, path, { column: columns, ...rest }) => {
    const options = { kind, file: asTyped(path), columns, onProgress: report.printProgress };
    return perform(importFile, { ...options, ...rest }, report.describeImport);
  });

schoolCommand('export <kind>', 'write CSV to standard output; with no rows it is the template')
  .addHelpText('after', KINDS_AND_COLUMNS)
  .action((kind, options) => perform(exportCsv, { kind, ...options }, String));

for (const what of ['classroom', 'period']) {
  schoolCommand(`rename-${what} <name> <new_name>`, `rename a ${what} and keep its records`).action(
    (name, newName, options) =>
      perform(renameRoomOrPeriod, { what, name, newName, ...options }, report.describeRenaming),
  );
  schoolCommand(
    `remove-${what} <name>`,
    `remove a ${what} that has nothing stored under it`,
  ).action((name, options) =>
    perform(removeRoomOrPeriod, { what, name, ...options }, report.describeRemoval),
  );
}

schoolCommand('start-year <year>', 'end the current school year and begin the next')
  .option(...STARTS)
  .option(...DRY_RUN)
  .action((year, options) => perform(startYear, { year, ...options }, report.describeNewYear));

schoolCommand('erase-student <student_id>', 'erase one child and every record about them')
  .option('--yes', 'do it; without this, it only says who would be erased')
  .action((studentNumber, { yes: confirmed, ...rest }) =>
    perform(eraseStudent, { studentNumber, confirmed, ...rest }, report.describeErasure),
  );

command('set-min-version <version>', 'make older apps ask for an update')
  .option('--ios-url <url>', 'the app’s page in the App Store')
  .option('--android-url <url>', 'the app’s page in Google Play')
  .action((version, links) =>
    perform(setMinVersion, { version, ...links }, report.describeMinVersion),
  );

for (const each of program.commands) each.addHelpText('after', examplesOf(each.name()));

try {
  await program.parseAsync();
} catch (error) {
  const explained = error instanceof AdminRefusal || error instanceof SettingsError;
  console.error(explained ? error.message : `The command did not finish: ${error.message}`);
  process.exitCode = 1;
}
