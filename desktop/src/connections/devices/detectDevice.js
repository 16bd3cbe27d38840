import fs from 'node:fs/promises';
import { join } from 'node:path';

// `directories` are matched in any letter case.
const LAYOUTS = [
  { manufacturer: 'Garmin', directories: ['garmin', 'activity'] },
  { manufacturer: 'Garmin', directories: ['garmin', 'activities'] },
  { manufacturer: 'Lezyne', directories: ['lezyne', 'activities'] },
  { manufacturer: 'Hammerhead', directories: ['fitfiles'] },
  // Any drive can have a directory of this name.
  { manufacturer: 'Wahoo', directories: ['exports'], needsFitFile: true },
  { manufacturer: 'Bryton', directories: [], volumePattern: /bryton/i },
];

const STORAGE_NAME_PATTERN = /^(primary|internal( shared)? storage)$/i;

// The user cannot read every volume, and one can be removed at any moment.
const listNames = directory => fs.readdir(directory).catch(() => []);

async function resolvePath(directory, [segment, ...otherSegments], knownNames) {
  if (!segment) return directory;
  const names = knownNames ?? (await listNames(directory));
  const name = names.find(candidate => candidate.toLowerCase() === segment);
  return name ? resolvePath(join(directory, name), otherSegments) : null;
}

/** Every Garmin drive has the same label. This file tells two of them apart. */
async function readGarminIdentity(storagePath) {
  const path = await resolvePath(storagePath, ['garmin', 'garmindevice.xml']);
  const text = path ? await fs.readFile(path, 'utf8').catch(() => '') : '';
  const [unitId, model] = ['Id', 'Description'].map(
    element => new RegExp(`<${element}>([^<]{1,80})<`).exec(text)?.[1],
  );
  return { unitId, model };
}

async function matchLayout(volume, storagePath, names) {
  for (const { manufacturer, directories, needsFitFile, volumePattern } of LAYOUTS) {
    if (volumePattern && !volumePattern.test(volume.name)) continue;
    const path = await resolvePath(storagePath, directories, names);
    if (!path) continue;
    if (needsFitFile && !(await listNames(path)).some(name => /\.fit$/i.test(name))) continue;
    const { unitId, model } =
      manufacturer === 'Garmin' ? await readGarminIdentity(storagePath) : {};
    return {
      id: `device:${manufacturer}:${unitId ?? volume.name}`,
      kind: 'device',
      name: [manufacturer, model].filter(Boolean).join(' '),
      path,
    };
  }
  return null;
}

/** The source `{id, kind, name, path}` of a volume that is a watch or bike computer, or null. */
export async function detectDevice(volume) {
  const names = await listNames(volume.path);
  let device = await matchLayout(volume, volume.path, names);
  // An MTP device lists its storages first, named in the device's language.
  for (const name of names.filter(name => volume.isMtp || STORAGE_NAME_PATTERN.test(name))) {
    const storagePath = join(volume.path, name);
    device ??= await matchLayout(volume, storagePath, await listNames(storagePath));
  }
  return device;
}
