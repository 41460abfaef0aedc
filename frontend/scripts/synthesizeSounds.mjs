// Writes the WAV files in assets/sounds. Run it with `node frontend/scripts/synthesizeSounds.mjs`.
import { writeFileSync } from 'node:fs';

const SAMPLE_RATE_HZ = 16_000;
const BYTES_PER_SAMPLE = 2;
const HEADER_LENGTH = 44;
const ATTACK_S = 0.008;
const RELEASE_S = 0.08;
const DECAY_PER_S = 7;
const PARTIAL_GAINS = [0.42, 0.1, 0.03];

function getBellSample({ startS, frequencyHz }, timeS) {
  const ageS = timeS - startS;
  if (ageS < 0) return 0;
  let sample = 0;
  PARTIAL_GAINS.forEach((gain, index) => {
    const harmonic = index + 1;
    const decay = Math.exp(-DECAY_PER_S * harmonic * ageS);
    sample += gain * decay * Math.sin(2 * Math.PI * frequencyHz * harmonic * ageS);
  });
  return sample * Math.min(1, ageS / ATTACK_S);
}

/** Header of a mono, 16-bit PCM file whose samples take `dataLength` bytes. */
function createWavHeader(dataLength) {
  const header = Buffer.alloc(HEADER_LENGTH);
  header.write('RIFF', 0);
  header.writeUInt32LE(HEADER_LENGTH - 8 + dataLength, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16);
  header.writeUInt16LE(1, 20);
  header.writeUInt16LE(1, 22);
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  header.write('data', 36);
  header.writeUInt32LE(dataLength, 40);
  return header;
}

function writeSound(name, durationS, notes) {
  const sampleCount = Math.round(durationS * SAMPLE_RATE_HZ);
  const data = Buffer.alloc(sampleCount * BYTES_PER_SAMPLE);
  for (let index = 0; index < sampleCount; index++) {
    const timeS = index / SAMPLE_RATE_HZ;
    const sample = notes.reduce((sum, note) => sum + getBellSample(note, timeS), 0);
    const release = Math.min(1, (durationS - timeS) / RELEASE_S);
    data.writeInt16LE(Math.round(sample * release * 0x7fff), index * BYTES_PER_SAMPLE);
  }
  const fileUrl = new URL(`../assets/sounds/${name}.wav`, import.meta.url);
  writeFileSync(fileUrl, Buffer.concat([createWavHeader(data.length), data]));
}

writeSound('turn', 0.7, [
  { startS: 0, frequencyHz: 783.99 },
  { startS: 0.13, frequencyHz: 1174.66 },
]);
writeSound('offRoute', 0.9, [
  { startS: 0, frequencyHz: 880 },
  { startS: 0.16, frequencyHz: 698.46 },
  { startS: 0.32, frequencyHz: 523.25 },
]);
writeSound('silence', 2, []);
