const MAX_PENDING_S = 20;

/**
 * Labels each sample as moving or stationary with a cumulative-sum test. `evidence` is positive for
 * movement, and a sum of 1 against the current state changes it. Samples are held back while the sum
 * is undecided, so a change applies from where it began. `onSample(sample, isMoving)` gets them in order.
 */
export function createMotionDetector(onSample) {
  let isMoving = false;
  let contraryEvidence = 0;
  let pendingSamples = [];

  function releaseSamples(shouldChangeState) {
    if (shouldChangeState) isMoving = !isMoving;
    const samples = pendingSamples;
    pendingSamples = [];
    contraryEvidence = 0;
    for (const sample of samples) onSample(sample, isMoving);
  }

  const flush = () => releaseSamples(contraryEvidence > 0.5);

  return {
    flush,
    addSample(sample, evidence) {
      pendingSamples.push(sample);
      contraryEvidence += isMoving ? -evidence : evidence;
      const isDecided = contraryEvidence <= 0 || contraryEvidence >= 1;
      if (isDecided || sample.t - pendingSamples[0].t >= MAX_PENDING_S) flush();
    },
  };
}
