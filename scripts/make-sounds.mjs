// Synthesizes the chime and the buzz into assets/sounds.
import { writeFileSync } from 'node:fs';

const RATE = 22050;

/**
 * A note that starts softly at `from` and dies away.
 * @type {(time: number, from: number, hertz: number, decay: number) => number}
 */
function note(time, from, hertz, decay) {
  const age = time - from;
  if (age < 0) return 0;
  return Math.sin(2 * Math.PI * hertz * age) * Math.min(1, age / 0.008) * Math.exp(-age * decay);
}

/** @type {(name: string, seconds: number, wave: (time: number) => number) => void} */
function writeWav(name, seconds, wave) {
  const count = Math.round(seconds * RATE);
  const file = Buffer.alloc(44 + 2 * count);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  // The format chunk's length; PCM and one channel; the rates; 2 bytes and 16 bits to a sample.
  [16, 0x10001, RATE, 2 * RATE, 0x100002].forEach((word, at) =>
    file.writeUInt32LE(word, 16 + 4 * at)
  );
  file.write('data', 36);
  file.writeUInt32LE(2 * count, 40);
  for (let index = 0; index < count; index++) {
    const fadeOut = Math.min(1, (count - index) / (0.03 * RATE));
    file.writeInt16LE(Math.round(wave(index / RATE) * fadeOut * 32767), 44 + 2 * index);
  }
  writeFileSync(`assets/sounds/${name}.wav`, file);
}

writeWav('chime', 0.5, (t) => 0.3 * note(t, 0, 880, 10) + 0.3 * note(t, 0.09, 1320, 9));

// A phone's speaker loses the lowest note, so the overtones carry the buzz.
writeWav('buzz', 0.22, (t) =>
  [1, 2, 3, 4].reduce((sum, overtone) => sum + (0.16 / overtone) * note(t, 0, 185 * overtone, 7), 0)
);
