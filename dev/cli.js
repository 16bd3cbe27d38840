import { parseArgs } from 'node:util';
import { runCallCommand } from './cli/callCommand.js';
import { openServices } from './cli/openServices.js';

const USAGE = `Usage:
  node dev/cli.js import --database FILE PATH...
  node dev/cli.js seed --database FILE --count N [--seed S] [--full-tracks]
  node dev/cli.js call --database FILE service.method [JSON...]`;

const COMMANDS = {
  call: async () => runCallCommand,
  import: async () => (await import('./cli/importCommand.js')).runImportCommand,
  seed: async () => (await import('./cli/seedCommand.js')).runSeedCommand,
};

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
  const runCommand = await COMMANDS[commandName]();
  const { services, closeServices } = await openServices(options.database);
  try {
    const result = await runCommand({ services, operands, options });
    await services.tasks.waitForJobs();
    console.log(JSON.stringify(result ?? null, null, 2));
  } finally {
    await closeServices();
  }
}

try {
  await runCli();
} catch (error) {
  console.error(error.code ? `${error.code}: ${error.message}` : error.message);
  process.exitCode = 1;
}
