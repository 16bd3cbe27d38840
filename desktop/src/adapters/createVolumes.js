import fs from 'node:fs/promises';
import { join } from 'node:path';

const WINDOWS_DRIVE_LETTERS = [...'DEFGHIJKLMNOPQRSTUVWXYZ'];

/** The volumes, `{path, name, isMtp}`, that are mounted in `directory`, which need not exist. */
export async function listMounts(directory) {
  const names = await fs.readdir(directory).catch(() => []);
  return names.map(name => ({ path: join(directory, name), name, isMtp: name.startsWith('mtp:') }));
}

async function listLinuxVolumes() {
  const username = process.env.USER;
  const driveDirectories = ['/media', `/media/${username}`, `/run/media/${username}`];
  const drives = await Promise.all(driveDirectories.map(listMounts));
  // GVfs also mounts network shares, which must not be polled.
  const gvfsMounts = await listMounts(`/run/user/${process.getuid()}/gvfs`);
  return [...drives.flat(), ...gvfsMounts.filter(({ isMtp }) => isMtp)];
}

const VOLUME_LISTERS = {
  darwin: () => listMounts('/Volumes'),
  win32: async () =>
    WINDOWS_DRIVE_LETTERS.map(letter => ({ path: `${letter}:\\`, name: letter, isMtp: false })),
};

/** The `volumes` adapter: where the system mounts removable drives and MTP devices. */
export const createVolumes = () => ({
  listVolumes: VOLUME_LISTERS[process.platform] ?? listLinuxVolumes,
});
