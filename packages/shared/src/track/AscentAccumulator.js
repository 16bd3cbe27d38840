const WINDOW_SAMPLE_COUNT = 5;
const REVERSAL_THRESHOLD_M = 2;

/** Ascent and descent of a moving average, ignoring reversals smaller than the threshold. */
export class AscentAccumulator {
  hasSamples = false;
  ascentM = 0;
  descentM = 0;
  window = new Float64Array(WINDOW_SAMPLE_COUNT);
  windowSumM = 0;
  sampleCount = 0;
  extremeM = 0;
  direction = 0;

  addSamples(elevationsM, startIndex, endIndex) {
    const { window } = this;
    let { windowSumM, sampleCount, extremeM, direction } = this;
    for (let index = startIndex; index < endIndex; index++) {
      const elevationM = elevationsM[index];
      if (elevationM !== elevationM) continue;
      if (sampleCount === 0) {
        this.hasSamples = true;
        window.fill(elevationM);
        windowSumM = elevationM * WINDOW_SAMPLE_COUNT;
        extremeM = elevationM;
      }
      const windowIndex = sampleCount++ % WINDOW_SAMPLE_COUNT;
      windowSumM += elevationM - window[windowIndex];
      window[windowIndex] = elevationM;

      const changeM = windowSumM / WINDOW_SAMPLE_COUNT - extremeM;
      if (direction > 0 ? changeM > 0 : changeM >= REVERSAL_THRESHOLD_M) {
        this.ascentM += changeM;
        direction = 1;
        extremeM += changeM;
      } else if (direction < 0 ? changeM < 0 : changeM <= -REVERSAL_THRESHOLD_M) {
        this.descentM -= changeM;
        direction = -1;
        extremeM += changeM;
      }
    }
    Object.assign(this, { windowSumM, sampleCount, extremeM, direction });
  }

  addBreak() {
    this.sampleCount = 0;
    this.direction = 0;
  }
}
