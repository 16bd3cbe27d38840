export const MIN_REVERSAL_M = 2;

/** Ascent and descent of smoothed elevations, ignoring reversals smaller than `reversalM`. */
export class AscentAccumulator {
  hasSamples = false;
  ascentM = 0;
  descentM = 0;
  extremeM = NaN;
  /** 1 while climbing, -1 while descending, and 0 before either. */
  direction = 0;

  constructor(reversalM = MIN_REVERSAL_M) {
    this.reversalM = reversalM;
  }

  /** Returns the change in metres that `elevationM` confirms. */
  addElevation(elevationM) {
    const { direction, reversalM } = this;
    const changeM = elevationM - this.extremeM;
    if (changeM * direction > 0 || changeM >= reversalM || changeM <= -reversalM) {
      if (changeM > 0) this.ascentM += changeM;
      else this.descentM -= changeM;
      this.direction = changeM > 0 ? 1 : -1;
      this.extremeM = elevationM;
      return changeM;
    }
    if (changeM !== changeM && elevationM === elevationM) {
      this.hasSamples = true;
      this.extremeM = elevationM;
    }
    return 0;
  }

  /** Adds the elevations from `startIndex` to before `endIndex`. */
  addSamples(elevationsM, startIndex, endIndex) {
    for (let index = startIndex; index < endIndex; index++) this.addElevation(elevationsM[index]);
  }

  addBreak() {
    this.extremeM = NaN;
    this.direction = 0;
  }
}
