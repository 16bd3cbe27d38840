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

  addSample(elevationM) {
    if (this.sampleCount === 0) {
      this.hasSamples = true;
      this.window.fill(elevationM);
      this.windowSumM = elevationM * WINDOW_SAMPLE_COUNT;
      this.extremeM = elevationM;
    }
    const windowIndex = this.sampleCount++ % WINDOW_SAMPLE_COUNT;
    this.windowSumM += elevationM - this.window[windowIndex];
    this.window[windowIndex] = elevationM;

    const changeM = this.windowSumM / WINDOW_SAMPLE_COUNT - this.extremeM;
    const isReversal = changeM >= REVERSAL_THRESHOLD_M || changeM <= -REVERSAL_THRESHOLD_M;
    if (changeM * this.direction <= 0 && !isReversal) return;
    if (changeM > 0) this.ascentM += changeM;
    else this.descentM -= changeM;
    this.direction = changeM > 0 ? 1 : -1;
    this.extremeM += changeM;
  }

  addBreak() {
    this.sampleCount = 0;
    this.direction = 0;
  }
}
