import { databaseContract } from '@lapwing/test/contracts/databaseContract.js';
import { describeContract } from '@lapwing/test/contracts/describeContract.js';
import { createDatabase } from './createDatabase.js';

describeContract('Node database', databaseContract, () => createDatabase(':memory:'));
