export const SAMPLE_RATE = 8000;

/** A mono 16-bit WAV file. `wave` gives the sample at each time in seconds, between -1 and 1. */
export function wavFile(seconds: number, wave: (time: number) => number): Buffer {
  const samples = Int16Array.from({ length: seconds * SAMPLE_RATE }, (_, index) => 32767 * wave(index / SAMPLE_RATE));
  const header = Buffer.from('RIFF....WAVEfmt ....................data....');
  header.writeUInt32LE(36 + samples.byteLength, 4);
  [16, 0x10001, SAMPLE_RATE, 2 * SAMPLE_RATE, 0x100002].forEach((field, index) =>
    header.writeUInt32LE(field, 16 + 4 * index),
  );
  header.writeUInt32LE(samples.byteLength, 40);
  return Buffer.concat([header, Buffer.from(samples.buffer)]);
}

export const sine = (hertz: number) => (time: number) => 0.4 * Math.sin(2 * Math.PI * hertz * time);
