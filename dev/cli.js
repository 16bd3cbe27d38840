import { parseArgs } from 'node:util';
import { isDamageError } from '@lapwing/shared/storage/storageErrors.js';
import { runCallCommand } from './cli/callCommand.js';
import { openServices } from './cli/openServices.js';
import { runRecoverCommand, setAsideDatabase } from './cli/recoverCommand.js';

const USAGE = `Usage:
  node dev/cli.js import --database FILE PATH...
  node dev/cli.js seed --database FILE --count N [--seed S] [--full-tracks]
  node dev/cli.js call --database FILE service.method [JSON...]
  node dev/cli.js recover --database FILE`;

const COMMANDS = {
  call: async () => runCallCommand,
  import: async () => (await import('./cli/importCommand.js')).runImportCommand,
  recover: ({ database }) => setAsideDatabase(database).then(() => runRecoverCommand),
  seed: async () => (await import('./cli/seedCommand.js')).runSeedCommand,
};

const explainDamage =
  path => `${path} is damaged, or is not a Lapwing library. This sets it aside and keeps what is readable:
  node dev/cli.js recover --database ${path}`;

async function runOnDatabase(runCommand, { operands, options }) {
  const reportError = error => isDamageError(error) || console.error(error);
  const { services, closeServices } = await openServices(options.database, { reportError });
  try {
    const result = await runCommand({ services, operands, options });
    await services.tasks.waitForJobs().catch(reportError);
    console.log(JSON.stringify(result ?? null, null, 2));
    const { state } = await services.recovery.getStatus();
    if (state === 'damaged') console.error(explainDamage(options.database));
  } finally {
    await closeServices();
  }
}

async function runCli() {
  const { values: options, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      database: { type: 'string' },
      count: { type: 'string' },
      seed: { type: 'string' },
      'full-tracks': { type: 'boolean' },
      help: { type: 'boolean', short: 'h' },
    },
  });
  if (options.help) return console.log(USAGE);
  const [commandName, ...operands] = positionals;
  if (!Object.hasOwn(COMMANDS, commandName) || !options.database) throw new Error(USAGE);
  const runCommand = await COMMANDS[commandName](options);
  await runOnDatabase(runCommand, { operands, options }).catch(error => {
    if (isDamageError(error)) error.message = explainDamage(options.database);
    throw error;
  });
}

try {
  await runCli();
} catch (error) {
  console.error(error.code ? `${error.code}: ${error.message}` : error.message);
  process.exitCode = 1;
}
