// A change of direction counts in part within this share of the reversal threshold on either side of it.
// With a sharp threshold, one sample could add or remove a whole hill.
const TRANSITION_FRACTION = 0.25;
const ROUNDING_ERROR_M = 1e-6;

/** The part of the signed `heightM` of one slope that is left out as noise. */
function getDiscountM(heightM, reversalM) {
  const share = 0.5 + (1 - Math.abs(heightM) / reversalM) / (2 * TRANSITION_FRACTION);
  return share >= 1 ? heightM : share > 0 ? share * heightM : 0;
}

/**
 * For each turning point of `elevationsM`, the signed height to leave out of the slopes from there.
 * As in rainflow counting, a reversal is paired with the part of the next slope that undoes it.
 */
function computeDiscountsM(elevationsM, reversalM) {
  const discountsM = new Float64Array(elevationsM.length);
  const turnIndexes = [0];
  let count = 1;
  let slopeM = 0;
  for (let index = 1, { length } = elevationsM; index < length; index++) {
    const elevationM = elevationsM[index];
    const changeM = elevationM - elevationsM[index - 1];
    if (changeM === 0) continue;
    if (changeM * slopeM <= 0) count++;
    slopeM = changeM;
    while (count >= 4) {
      const startIndex = turnIndexes[count - 3];
      const endIndex = turnIndexes[count - 2];
      const startM = elevationsM[startIndex];
      const endM = elevationsM[endIndex];
      const isEnclosed =
        (elevationM - startM) * slopeM >= 0 &&
        (endM - elevationsM[turnIndexes[count - 4]]) * slopeM >= 0;
      if (!isEnclosed) break;
      const discountM = getDiscountM(endM - startM, reversalM);
      discountsM[startIndex] += discountM;
      discountsM[endIndex] -= discountM;
      count -= 2;
    }
    turnIndexes[count - 1] = index;
  }
  for (let position = 1; position < count; position++) {
    const startIndex = turnIndexes[position - 1];
    const heightM = elevationsM[turnIndexes[position]] - elevationsM[startIndex];
    discountsM[startIndex] += getDiscountM(heightM, reversalM);
  }
  return discountsM;
}

/** Appends to `ascentsM` and `descentsM` their sums at each of `elevationsM`, without small reversals. */
export function appendClimbs({ ascentsM, descentsM }, elevationsM, reversalM) {
  const discountsM = computeDiscountsM(elevationsM, reversalM);
  let ascentM = ascentsM.at(-1) ?? 0;
  let descentM = descentsM.at(-1) ?? 0;
  // Each is below the sum so far by the discounts that later slopes have yet to make up.
  let netAscentM = ascentM;
  let netDescentM = descentM;
  let previousM = elevationsM[0];
  for (let index = 0, { length } = elevationsM; index < length; index++) {
    const changeM = elevationsM[index] - previousM;
    previousM = elevationsM[index];
    if (changeM > 0) {
      if ((netAscentM += changeM) > ascentM + ROUNDING_ERROR_M) ascentM = netAscentM;
    } else if ((netDescentM -= changeM) > descentM + ROUNDING_ERROR_M) descentM = netDescentM;
    ascentsM.push(ascentM);
    descentsM.push(descentM);
    const discountM = discountsM[index];
    if (discountM > 0) netAscentM -= discountM;
    else netDescentM += discountM;
  }
}
