/** A step is a jump only if it is faster than this, and JUMP_SPEED_RATIO times its neighbours. */
export const MIN_JUMP_SPEEDS_MPS = {
  run: 10.5,
  ride: 18,
  swim: 3.5,
  walk: 7,
  hike: 7,
  row: 9,
  strength: 10.5,
  other: 18,
};

export const JUMP_SPEED_RATIO = 3;

/** Ordinary GPS noise and rounded times explain a shorter step. */
export const MIN_JUMP_M = 12;
