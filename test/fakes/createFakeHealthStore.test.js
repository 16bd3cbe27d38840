import { describeContract } from '../contracts/describeContract.js';
import { healthStoreContract } from '../contracts/healthStoreContract.js';
import { createFakeHealthStore } from './createFakeHealthStore.js';

describeContract('fake healthStore', healthStoreContract, () => {
  const healthStore = createFakeHealthStore();
  return { healthStore, device: healthStore.device };
});
