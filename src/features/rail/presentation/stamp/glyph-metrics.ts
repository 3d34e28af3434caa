/** The height of Inter Bold's capitals and digits. */
export const CAP_HEIGHT_EM = 0.73;

const DEFAULT_ADVANCE_EM = 0.65;

const ADVANCES_EM: Readonly<Record<string, number>> = {
  ' ': 0.24,
  '(': 0.38,
  ')': 0.38,
  '-': 0.47,
  '.': 0.33,
  '1': 0.43,
  '7': 0.58,
  A: 0.75,
  B: 0.66,
  C: 0.74,
  D: 0.72,
  E: 0.61,
  F: 0.59,
  G: 0.75,
  H: 0.75,
  I: 0.28,
  J: 0.58,
  K: 0.72,
  L: 0.57,
  M: 0.93,
  N: 0.76,
  O: 0.77,
  P: 0.65,
  Q: 0.78,
  R: 0.66,
  S: 0.65,
  T: 0.67,
  U: 0.73,
  V: 0.75,
  W: 1.04,
  X: 0.74,
  Y: 0.73,
  Z: 0.66,
};

/** Returns the advance width of `character` in Inter Bold, or a digit's if unlisted. */
export function getAdvanceEm(character: string): number {
  return ADVANCES_EM[character] ?? DEFAULT_ADVANCE_EM;
}
