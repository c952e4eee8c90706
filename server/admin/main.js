import { Command, Option } from 'commander';
import { openDatabase } from '../db/database.js';
import { migrate } from '../db/migrate.js';
import { loadVariables, readDatabaseSettings } from '../settings.js';
import { DATE_ORDERS } from './cells/dates.js';
import { addEnvironment } from './environments.js';
import { importFile } from './importFile.js';
import { describeImport, printProgress } from './report.js';

async function withDatabase(work) {
  const db = openDatabase(readDatabaseSettings(loadVariables()).DATABASE_URL);
  try {
    await migrate(db);
    return await work(db);
  } finally {
    await db.close();
  }
}

const program = new Command('npm run admin --');

program
  .command('add-environment <id>')
  .requiredOption('--name <name>')
  .requiredOption('--school <name>')
  .requiredOption('--time-zone <zone>')
  .requiredOption('--year <year>')
  .option('--starts <date>')
  .action(async (id, { school: schoolName, starts: startsOn, ...rest }) => {
    await withDatabase((db) => addEnvironment(db, { id, schoolName, startsOn, ...rest }));
    console.log(`Added ${id}.`);
  });

program
  .command('import <kind> <file>')
  .requiredOption('--environment <id>')
  .option('--dry-run')
  .addOption(new Option('--date-order <order>').choices(DATE_ORDERS))
  .action(async (kind, file, { environment: environmentId, ...rest }) => {
    const options = { environmentId, kind, file, onProgress: printProgress, ...rest };
    console.log(describeImport(await withDatabase((db) => importFile(db, options))));
  });

await program.parseAsync().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
