import {Argument, Command} from 'commander';
import type {Pool} from 'pg';

import {withPool} from '../database/withPool.js';
import {
  accessTypeValues,
  keySchemeValues,
  keyScopeValues,
  roomTypeValues,
} from '../generated/api.js';
import {
  createIdArgument,
  createSinceOption,
} from '../moderation/commandArguments.js';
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
  describeVisibility,
  listAddedRestrooms,
  listContributions,
  listReportedRestrooms,
} from '../moderation/moderationQueries.js';
import {getRestroom} from '../restrooms/restroomQueries.js';
import {runCommand} from '../runCommand.js';
import {readSettings} from '../settings.js';

type SinceOption = {since: Date};

const DEFAULT_LIST_WINDOW_MS = 30 * 24 * 60 * 60 * 1000;

function withDatabase<Result>(
  runQueries: (pool: Pool) => Promise<Result>,
): Promise<Result> {
  return withPool(readSettings(process.env).databaseUrl, runQueries);
}

async function printRestroom(pool: Pool, id: string): Promise<void> {
  console.dir(await getRestroom(pool, id), {depth: null});
  console.log(`Status: ${await describeVisibility(pool, id)}.`);
  for (const contribution of await listContributions(pool, id)) {
    const {createdAt, contributionType, content, isReverted} = contribution;
    const suffix = isReverted ? ' (reverted)' : '';
    console.log(`${createdAt} ${contributionType} ${content}${suffix}`);
  }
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
    const restrooms = await withDatabase<object[]>(pool =>
      listRestrooms(pool, since),
    );
    if (restrooms.length === 0) {
      console.log(`No restroom was ${category} since ${since.toISOString()}.`);
      return;
    }
    console.table(restrooms);
  });

program
  .command('show')
  .description('print a restroom and the history of its contributions')
  .addArgument(createIdArgument())
  .action((id: string) => withDatabase(pool => printRestroom(pool, id)));

program
  .command('hide')
  .description('remove a restroom from the map')
  .addArgument(createIdArgument())
  .action(async (id: string) => {
    await withDatabase(pool => hideRestroom(pool, id));
    console.log(`Hid ${id}.`);
  });

program
  .command('restore')
  .description('undo hide or merge')
  .addArgument(createIdArgument())
  .action(async (id: string) => {
    const isVisible = await withDatabase(pool => restoreRestroom(pool, id));
    console.log(
      isVisible
        ? `Restored ${id}.`
        : `${id} stays hidden because its source closed or dropped it.`,
    );
  });

program
  .command('correct')
  .description("override a restroom's fields")
  .addArgument(createIdArgument())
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
    await withDatabase(pool => correctRestroom(pool, id, fields));
    console.log(`Corrected ${id}.`);
  });

program
  .command('merge')
  .description('hide a duplicate and redirect its later contributions')
  .addArgument(createIdArgument('duplicateId'))
  .addArgument(createIdArgument('remainingId'))
  .action(async (duplicateId: string, remainingId: string) => {
    await withDatabase(pool => mergeRestrooms(pool, duplicateId, remainingId));
    console.log(`Merged ${duplicateId} into ${remainingId}.`);
  });

program
  .command('revert')
  .description("stop counting a restroom's contributions since a time")
  .addArgument(createIdArgument())
  .addArgument(new Argument('<type>').choices(CONTRIBUTION_TYPES))
  .addOption(createSinceOption().makeOptionMandatory())
  .action(
    async (
      id: string,
      contributionType: ContributionType,
      {since}: SinceOption,
    ) => {
      const revertedCount = await withDatabase(pool =>
        revertContributions(pool, id, contributionType, since),
      );
      console.log(`Reverted ${contributionType}: ${revertedCount}.`);
    },
  );

await runCommand(() => program.parseAsync());
