import { describeContract } from '../contracts/describeContract.js';
import * as contracts from '../contracts/recordContracts.js';
import { createFakeBaseAdapters } from './createFakeBaseAdapters.js';
import { createFakeRecordAdapters } from './createFakeRecordAdapters.js';

const CONTRACTS_BY_ADAPTER = {
  foregroundService: contracts.foregroundServiceContract,
  locationProvider: contracts.locationProviderContract,
  notificationService: contracts.notificationServiceContract,
  sensorProvider: contracts.sensorProviderContract,
};

for (const [name, contract] of Object.entries(CONTRACTS_BY_ADAPTER)) {
  describeContract(`fake ${name}`, contract, () => {
    const fakes = { ...createFakeBaseAdapters(), ...createFakeRecordAdapters().coreAdapters };
    return { adapter: fakes[name], device: fakes[name] };
  });
}
