import { createFakeSegmentSource } from '@lapwing/dev/features/segments/createFakeSegmentSource.js';
import { createUnavailableSegmentSource } from '@lapwing/shared/segments/segmentSource.js';
import { describeContract } from '../../contracts/describeContract.js';
import {
  connectedSegmentSourceContract,
  unavailableSegmentSourceContract,
} from '../../contracts/segmentSourceContract.js';

describeContract('the segmentSource of the phone', unavailableSegmentSourceContract, () => ({
  segmentSource: createUnavailableSegmentSource(),
}));

describeContract('the fake segmentSource, unavailable', unavailableSegmentSourceContract, () => ({
  segmentSource: createFakeSegmentSource({ isAvailable: false }),
}));

describeContract('the fake segmentSource, connected', connectedSegmentSourceContract, async () => {
  const segmentSource = createFakeSegmentSource();
  await segmentSource.connectAccount();
  return { segmentSource, setReachable: isReachable => segmentSource.setState({ isReachable }) };
});
