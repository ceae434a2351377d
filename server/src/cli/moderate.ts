import {Argument, Command, InvalidArgumentError, Option} from 'commander';
import type {Pool} from 'pg';
import {z} from 'zod';

import {createPool} from '../database/pool.js';
import {
  accessTypeValues,
  keySchemeValues,
  keyScopeValues,
  roomTypeValues,
} from '../generated/api.js';
import {parseCorrection} from '../moderation/corrections.js';
import {
  CONTRIBUTION_TYPES,
  type ContributionType,
  correctRestroom,
  hideRestroom,
  mergeRestrooms,
  restoreRestroom,
  revertContributions,
} from '../moderation/moderationActions.js';
import {
  listAddedRestrooms,
  listContributions,
  listReportedRestrooms,
} from '../moderation/moderationQueries.js';
import {getRestroom} from '../restrooms/restroomQueries.js';
import {runCommand} from '../runCommand.js';
import {readSettings} from '../settings.js';

type SinceOption = {since: Date};

const DEFAULT_LIST_WINDOW_MS = 30 * 24 * 60 * 60 * 1000;

// A time without an offset would be read in the time zone of the moderator's computer.
const timeSchema = z.union([z.iso.date(), z.iso.datetime({offset: true})]);

function parseTime(text: string): Date {
  if (!timeSchema.safeParse(text).success) {
    throw new InvalidArgumentError(
      'Expected a UTC date such as 2027-01-31, or a time such as 2027-01-31T09:30:00+11:00.',
    );
  }
  return new Date(text);
}

function createSinceOption(): Option {
  return new Option(
    '--since <time>',
    'ISO 8601 date, or time with an offset',
  ).argParser(parseTime);
}

async function withPool<Result>(
  runQueries: (pool: Pool) => Promise<Result>,
): Promise<Result> {
  const pool = createPool(readSettings(process.env).databaseUrl);
  return runQueries(pool).finally(() => pool.end());
}

const program = new Command('npm run moderate --').description(
  'Review and correct community contributions.',
);

program
  .command('list')
  .description('list reported or newly added restrooms')
  .addArgument(new Argument('<category>').choices(['reported', 'added']))
  .addOption(
    createSinceOption().default(
      new Date(Date.now() - DEFAULT_LIST_WINDOW_MS),
      '30 days ago',
    ),
  )
  .action(async (category: string, {since}: SinceOption) => {
    const listRestrooms =
      category === 'reported' ? listReportedRestrooms : listAddedRestrooms;
    const restrooms = await withPool<object[]>(pool =>
      listRestrooms(pool, since),
    );
    if (restrooms.length === 0) {
      console.log(`No restroom was ${category} since ${since.toISOString()}.`);
      return;
    }
    console.table(restrooms);
  });

program
  .command('show <id>')
  .description('print a restroom and the history of its contributions')
  .action((id: string) =>
    withPool(async pool => {
      console.dir(await getRestroom(pool, id), {depth: null});
      for (const {
        createdAt,
        contributionType,
        isReverted,
        content,
      } of await listContributions(pool, id)) {
        console.log(
          createdAt,
          contributionType,
          content,
          isReverted ? '(reverted)' : '',
        );
      }
    }),
  );

program
  .command('hide <id>')
  .description('remove a restroom from the map')
  .action(async (id: string) => {
    await withPool(pool => hideRestroom(pool, id));
    console.log(`Hid ${id}.`);
  });

program
  .command('restore <id>')
  .description('undo hide or merge')
  .action(async (id: string) => {
    const isVisible = await withPool(pool => restoreRestroom(pool, id));
    console.log(
      isVisible
        ? `Restored ${id}.`
        : `${id} stays hidden because its source closed or dropped it.`,
    );
  });

program
  .command('correct <id>')
  .description("override a restroom's fields")
  .option('--name <text>')
  .option('--lat <degrees>')
  .option('--lng <degrees>')
  .option('--room-type <type>', roomTypeValues.join(', '))
  .option('--key-scheme <scheme>', keySchemeValues.join(', '))
  .option('--key-scope <scope>', keyScopeValues.join(', '))
  .option('--access-type <type>', accessTypeValues.join(', '))
  .option('--entrance-instructions <text>', 'empty text removes them')
  .option('--has <attributes...>', 'list attributes as present')
  .option('--lacks <attributes...>', 'list attributes as missing')
  .action(async (id: string, options: unknown) => {
    const fields = parseCorrection(
      options,
      readSettings(process.env).supportedCountries,
    );
    await withPool(pool => correctRestroom(pool, id, fields));
    console.log(`Corrected ${id}.`);
  });

program
  .command('merge <duplicateId> <remainingId>')
  .description('hide a duplicate and redirect its later contributions')
  .action(async (duplicateId: string, remainingId: string) => {
    await withPool(pool => mergeRestrooms(pool, duplicateId, remainingId));
    console.log(`Merged ${duplicateId} into ${remainingId}.`);
  });

program
  .command('revert <id>')
  .description("stop counting a restroom's contributions since a time")
  .addArgument(new Argument('<type>').choices(CONTRIBUTION_TYPES))
  .addOption(createSinceOption().makeOptionMandatory())
  .action(
    async (
      id: string,
      contributionType: ContributionType,
      {since}: SinceOption,
    ) => {
      const revertedCount = await withPool(pool =>
        revertContributions(pool, id, contributionType, since),
      );
      console.log(`Reverted ${contributionType}: ${revertedCount}.`);
    },
  );

await runCommand(() => program.parseAsync());
