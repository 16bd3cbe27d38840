// Screens name service methods and translations in strings, which only running them would check.
import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { expect, it } from 'vitest';
import { createFakeHealthStore } from '../fakes/createFakeHealthStore.js';
import { createFakeRecordAdapters } from '../fakes/createFakeRecordAdapters.js';
import { createFakeSyncNetwork } from '../fakes/createFakeSyncNetwork.js';
import { connectTestHost } from '../support/connectTestHost.js';
import { createTestServices } from '../support/createTestServices.js';
import { listSourceReferences } from '../support/listSourceReferences.js';

const ROOT_DIRECTORY = join(import.meta.dirname, '../..');
const METHOD_PATH_PATTERN = /^[a-z]\w*\.[a-z]\w*$/i;

const readFile = path => readFileSync(join(ROOT_DIRECTORY, path), 'utf8');
const listPaths = directory =>
  readdirSync(join(ROOT_DIRECTORY, directory), { recursive: true }).map(path =>
    join(directory, path),
  );

const modules = ['app/src', 'desktop/src/window']
  .flatMap(listPaths)
  .filter(path => /(?<!\.test)\.jsx?$/.test(path) && !path.startsWith(join('app/src/native')))
  .map(path => ({ path, ...listSourceReferences(readFile(path)) }));
const strings = modules.flatMap(({ path, strings }) => strings.map(entry => ({ path, ...entry })));

const listKeys = (value, prefix) =>
  Object.entries(typeof value === 'object' ? value : {}).flatMap(([name, child]) => [
    prefix + name,
    ...listKeys(child, `${prefix}${name}.`),
  ]);
const stringPaths = listPaths('app/src/i18n/en');
const namespaces = stringPaths.map(path => basename(path, '.json'));
const keyLines = stringPaths
  .flatMap((path, index) => listKeys(JSON.parse(readFile(path)), `${namespaces[index]}:`))
  .join('\n');

const hasNamespace = ({ text }) => namespaces.includes(/^(\w+):\w/.exec(text)?.[1]);

/** Where the namespace is unknown, any will do. A key can have a plural or context suffix. */
function isTranslationKey({ text, pattern, translator: { namespace, keyPrefix } = {} }) {
  const knownPrefix = `^(${namespace}|common):${keyPrefix ? `${keyPrefix}\\.` : ''}`;
  const impliedPrefix = namespace ? knownPrefix : '[:.]';
  const prefix = hasNamespace({ text }) ? '^' : impliedPrefix;
  return new RegExp(`${prefix}${pattern}(_\\w+)?$`, 'm').test(keyLines);
}

const formatReference = ({ path, text }) => `${path}: ${text}`;

async function listHostPaths() {
  const phone = await createTestServices({
    ...createFakeRecordAdapters().coreAdapters,
    healthStore: createFakeHealthStore(),
    syncTransport: createFakeSyncNetwork().createPhoneTransport(),
  });
  const desktop = await connectTestHost();
  return [phone.services, desktop.services]
    .flatMap(Object.entries)
    .flatMap(([name, service]) => [name, ...Object.keys(service).map(key => `${name}.${key}`)]);
}

it("names only the phone's and the desktop's service methods, each in one literal", async () => {
  const hostPaths = await listHostPaths();
  const methodLines = hostPaths.filter(path => path.includes('.')).join('\n');
  const canBeMethodPath = ({ text, pattern }) =>
    METHOD_PATH_PATTERN.test(text) ||
    (pattern.includes('\\.') && new RegExp(`^${pattern}$`, 'm').test(methodLines));
  const isValid = entry =>
    !entry.isComposed && (hostPaths.includes(entry.text) || isTranslationKey(entry));
  const literals = strings.filter(entry => !entry.translator && canBeMethodPath(entry));
  const directUses = modules.flatMap(({ path, servicePaths }) =>
    servicePaths.map(text => ({ path, text })),
  );
  const invalidReferences = [
    ...literals.filter(entry => !isValid(entry)),
    ...directUses.filter(({ text }) => !hostPaths.includes(text)),
  ];

  expect(invalidReferences.map(formatReference)).toEqual([]);
  expect(literals.length).toBeGreaterThan(150);
  expect(directUses.length).toBeGreaterThan(30);
});

it('names only translations that exist', () => {
  const keys = strings.filter(entry => entry.translator || hasNamespace(entry));
  const missingKeys = keys.filter(entry => !entry.hasFallback && !isTranslationKey(entry));

  expect(missingKeys.map(formatReference)).toEqual([]);
  expect(keys.length).toBeGreaterThan(1000);
});
