export const WAVEFORM_BARS = 28;
const QUIETEST_DECIBELS = -50;

/** From decibels below full scale to a bar height between 0 and 1. */
export function levelOf(decibels: number): number {
  return Math.round(100 * Math.min(1, Math.max(0, 1 - decibels / QUIETEST_DECIBELS))) / 100;
}

/** The peak level of each stretch of a recording. */
export function toBars(levels: number[]): number[] {
  const step = levels.length / WAVEFORM_BARS;
  return Array.from({ length: WAVEFORM_BARS }, (_, bar) =>
    Math.max(0, ...levels.slice(Math.floor(bar * step), Math.ceil((bar + 1) * step))),
  );
}
