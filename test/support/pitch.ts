import { SAMPLE_RATE } from '../../scripts/tone';

/** The sample that each G.711 µ-law byte stands for. */
export const MU_LAW = Array.from({ length: 256 }, (_, byte) => {
  const magnitude = ((((~byte & 15) << 3) + 132) << ((~byte >> 4) & 7)) - 132;
  return byte & 128 ? magnitude : -magnitude;
});

/** The strongest multiple of 55 Hz in the samples, or 0 for silence. */
export function pitchOf(samples: ArrayLike<number>): number {
  let best = { pitch: 0, strength: 500 };
  for (let pitch = 220; pitch <= 1100; pitch += 55) {
    let [real, imaginary] = [0, 0];
    for (let index = 0; index < samples.length; index++) {
      const angle = (2 * Math.PI * pitch * index) / SAMPLE_RATE;
      real += samples[index] * Math.cos(angle);
      imaginary += samples[index] * Math.sin(angle);
    }
    const strength = Math.hypot(real, imaginary) / samples.length;
    if (strength > best.strength) best = { pitch, strength };
  }
  return best.pitch;
}
