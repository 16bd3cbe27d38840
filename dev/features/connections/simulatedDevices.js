import { listMounts } from '@lapwing/desktop/adapters/createVolumes.js';

/** A `volumes` adapter for which each directory in `mountDirectory` is a mounted volume. */
export const createSimulatedVolumes = mountDirectory => ({
  listVolumes: () => listMounts(mountDirectory),
});

/** The files of a Garmin watch whose activities are `{fileName: content}`. */
export const buildGarminFiles = (contentsByName, unitId = 3_400_000_001) => ({
  'GARMIN/GarminDevice.xml': `<Device><Model><Description>Forerunner 255</Description></Model><Id>${unitId}</Id></Device>`,
  ...Object.fromEntries(
    Object.entries(contentsByName).map(([name, content]) => [`GARMIN/Activity/${name}`, content]),
  ),
});
