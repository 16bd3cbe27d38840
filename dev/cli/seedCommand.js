import { seedDemoData } from '../demo/seedDemoData.js';
import { seedDemoHealthSamples } from '../demo/seedDemoHealthSamples.js';
import { seedEquipment } from '../demo/seedEquipment.js';

const MAX_COUNT = 1_000_000;

function parseInteger(optionName, text, maxValue) {
  if (/^\d+$/.test(text) && Number(text) <= maxValue) return Number(text);
  throw new Error(`--${optionName} must be an integer from 0 to ${maxValue}, received ${text}`);
}

export async function runSeedCommand({ services, options }) {
  const { count, seed = '1', 'full-tracks': isRealSize } = options;
  const result = await seedDemoData(services, {
    count: parseInteger('count', count, MAX_COUNT),
    seed: parseInteger('seed', seed, 2 ** 32 - 1),
    isRealSize,
    hasShowcase: true,
  });
  await seedDemoHealthSamples(services);
  await seedEquipment(services);
  return result;
}
