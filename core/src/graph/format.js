import { InputError } from '../errors.js';

// "CAVG" as little-endian ASCII.
const MAGIC_NUMBER = 0x47564143;
const FORMAT_VERSION = 1;
const ALIGNMENT_BYTES = 8;

export const COORDINATE_UNITS_PER_DEGREE = 1e7;

/**
 * The arrays of a graph file, in file order. The first word of a name says what indexes the array.
 * An `...Offsets` array has one extra entry: item `i` owns the range `offsets[i]` to `offsets[i + 1]`.
 */
export const SECTION_TYPES = {
  boundsDegrees: Float64Array,
  nodeArcOffsets: Uint32Array,
  outgoingArcs: Uint32Array,
  nodeDegrees: Uint8Array,
  nodeExitCounts: Uint8Array,
  nodeExitRefIds: Uint32Array,
  nodeComponents: Uint32Array,
  edgeLengthsM: Float32Array,
  edgeClasses: Uint8Array,
  edgeFlags: Uint16Array,
  edgeNameIds: Uint32Array,
  edgeRefIds: Uint32Array,
  edgeCurveDistancesM: Float32Array,
  edgeScenicScores: Uint8Array,
  edgePointOffsets: Uint32Array,
  pointLats: Int32Array,
  pointLons: Int32Array,
  pointOffsetsM: Float32Array,
  pointCurveWeights: Uint8Array,
  arcHeads: Uint32Array,
  arcDurationsS: Float32Array,
  arcBearingsDeg: Uint16Array,
  arcDeadEndFlags: Uint8Array,
  arcSpeedLimitsKph: Uint8Array,
  arcDestinationIds: Uint32Array,
  restrictionOffsets: Uint32Array,
  restrictedArcs: Uint32Array,
  stateTransitionOffsets: Uint32Array,
  transitionArcs: Uint32Array,
  transitionStates: Int32Array,
  prefixArcs: Uint32Array,
  textOffsets: Uint32Array,
  codeUnits: Uint16Array,
  landmarkDurationsS: Float32Array,
  landmarkDistancesM: Float32Array,
  spatialIndexBytes: Uint8Array,
};

const SECTION_NAMES = Object.keys(SECTION_TYPES);
// The header holds the magic number, the version and the length of each section.
const HEADER_LENGTH = 2 + SECTION_NAMES.length;
const HEADER_BYTES = HEADER_LENGTH * Uint32Array.BYTES_PER_ELEMENT;

function computeLayout(lengths) {
  const byteOffsets = [];
  let byteLength = HEADER_BYTES;
  SECTION_NAMES.forEach((name, index) => {
    byteOffsets.push(Math.ceil(byteLength / ALIGNMENT_BYTES) * ALIGNMENT_BYTES);
    byteLength = byteOffsets[index] + lengths[index] * SECTION_TYPES[name].BYTES_PER_ELEMENT;
  });
  return { byteOffsets, byteLength };
}

function createFormatError(reason) {
  return new InputError('invalidGraph', `The road graph ${reason}`);
}

/** Copies `sections` (arrays by name; absent ones are empty) into the buffer of a graph file. */
export function writeSections(sections) {
  const lengths = SECTION_NAMES.map((name) => sections[name]?.length ?? 0);
  const { byteOffsets, byteLength } = computeLayout(lengths);
  const buffer = new ArrayBuffer(byteLength);
  new Uint32Array(buffer, 0, HEADER_LENGTH).set([MAGIC_NUMBER, FORMAT_VERSION, ...lengths]);
  SECTION_NAMES.forEach((name, index) => {
    new SECTION_TYPES[name](buffer, byteOffsets[index], lengths[index]).set(sections[name] ?? []);
  });
  return buffer;
}

/** Typed-array views, by name, of the sections in `buffer`. Nothing is copied. */
export function readSections(buffer) {
  if (buffer.byteLength < HEADER_BYTES) throw createFormatError('has no header');
  const [magicNumber, version, ...lengths] = new Uint32Array(buffer, 0, HEADER_LENGTH);
  if (magicNumber !== MAGIC_NUMBER) throw createFormatError('has no header');
  if (version !== FORMAT_VERSION) {
    throw createFormatError(`has format version ${version}, expected ${FORMAT_VERSION}`);
  }
  const { byteOffsets, byteLength } = computeLayout(lengths);
  if (buffer.byteLength < byteLength) {
    throw createFormatError(`has ${buffer.byteLength} bytes, expected ${byteLength}`);
  }
  return Object.fromEntries(
    SECTION_NAMES.map((name, index) => [
      name,
      new SECTION_TYPES[name](buffer, byteOffsets[index], lengths[index]),
    ]),
  );
}
