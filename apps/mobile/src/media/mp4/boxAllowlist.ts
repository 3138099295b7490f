import { createView, readAscii } from '../bytes';
import { readVersion, type Box } from './boxes';
import {
  measureAvcConfiguration,
  measureHevcConfiguration,
  measureStreamDescriptor,
} from './decoderConfigurations';
import { ENTRY_LIST_FIELDS_SIZE } from './sampleEntries';

export type BoxRule =
  /** Keeps `fieldsSize` bytes, and the child boxes that `children` allows. */
  | { children: BoxRules; fieldsSize?: number }
  /** Keeps as many payload bytes as the function returns. Null removes the box. */
  | ((box: Box) => number | null);

export type BoxRules = ReadonlyMap<string, BoxRule>;

const defineRules = (rules: Record<string, BoxRule>): BoxRules => new Map(Object.entries(rules));

const keepAll: BoxRule = ({ payload }) => payload.length;

function keepBytes(size: number): BoxRule {
  return () => size;
}

/** Version 1 of a header box widens its times to 64 bits. */
function keepVersionedBytes(version0Size: number, version1Size: number): BoxRule {
  return (box) => (readVersion(box) === 1 ? version1Size : version0Size);
}

function measureTable(box: Box, entrySize: number, countOffset = 4): number {
  return countOffset + 4 + createView(box.payload).getUint32(countOffset) * entrySize;
}

function keepTable(entrySize: number): BoxRule {
  return (box) => measureTable(box, entrySize);
}

/** The sample groups that describe decoding order and audio pre-roll. */
const GROUPING_TYPES = new Set(['roll', 'prol', 'rap ', 'sync', 'tscl', 'tsas', 'oinf', 'linf']);

const keepSampleGroup: BoxRule = ({ payload }) =>
  GROUPING_TYPES.has(readAscii(payload, 4, 4)) ? payload.length : null;

/** The other colour types embed an ICC profile, which can hold arbitrary tags. */
const keepColorParameters: BoxRule = ({ payload }) =>
  ['nclx', 'nclc'].includes(readAscii(payload, 0, 4)) ? 11 : null;

/** Keeps the handler type, and not the free-text name after it. */
const keepHandlerType = keepBytes(12);

const OPAQUE_CONFIGURATION_TYPES = [
  ...'lhvC av1C vpcC d263 dvcC dvvC dvwC vexu'.split(' '),
  ...'alac dOps dfLa dac3 dec3 damr dapa pcmC chan chnl'.split(' '),
];

const DECODER_CONFIGURATION_RULES: Record<string, BoxRule> = {
  avcC: measureAvcConfiguration,
  hvcC: measureHevcConfiguration,
  esds: measureStreamDescriptor,
  ...Object.fromEntries(OPAQUE_CONFIGURATION_TYPES.map((type) => [type, keepAll])),
};

export const SAMPLE_ENTRY_RULES = defineRules({
  ...DECODER_CONFIGURATION_RULES,
  amve: keepBytes(8),
  btrt: keepBytes(12),
  chrm: keepBytes(2),
  clap: keepBytes(32),
  clli: keepBytes(4),
  colr: keepColorParameters,
  fiel: keepBytes(2),
  gama: keepBytes(4),
  hfov: keepBytes(4),
  mdcv: keepBytes(24),
  pasp: keepBytes(8),
  srat: keepBytes(8),
  wave: {
    children: defineRules({
      ...DECODER_CONFIGURATION_RULES,
      enda: keepBytes(2),
      frma: keepBytes(4),
      mp4a: keepBytes(4),
      samr: keepBytes(9),
      '\0\0\0\0': keepBytes(0), // QuickTime's terminator
    }),
  },
});

const SAMPLE_TABLE_RULES = defineRules({
  // The entries of stsd are filtered separately, with SAMPLE_ENTRY_RULES.
  stsd: keepAll,
  stts: keepTable(8),
  ctts: keepTable(8),
  cslg: keepVersionedBytes(24, 44),
  stss: keepTable(4),
  stps: keepTable(4),
  sdtp: keepAll,
  stsc: keepTable(12),
  stsz: (box) => measureTable(box, createView(box.payload).getUint32(4) === 0 ? 4 : 0, 8),
  stco: keepTable(4),
  co64: keepTable(8),
  sgpd: keepSampleGroup,
  sbgp: keepSampleGroup,
});

const DATA_REFERENCE_RULE: BoxRule = {
  fieldsSize: ENTRY_LIST_FIELDS_SIZE,
  children: defineRules({ 'url ': keepBytes(4), 'urn ': keepBytes(4), alis: keepBytes(4) }),
};

const MEDIA_RULES = defineRules({
  mdhd: keepVersionedBytes(24, 36),
  hdlr: keepHandlerType,
  minf: {
    children: defineRules({
      vmhd: keepBytes(12),
      smhd: keepBytes(8),
      hdlr: keepHandlerType,
      dinf: { children: defineRules({ dref: DATA_REFERENCE_RULE }) },
      stbl: { children: SAMPLE_TABLE_RULES },
    }),
  },
});

export const TRACK_RULES = defineRules({
  tkhd: keepVersionedBytes(84, 96),
  tapt: {
    children: defineRules({ clef: keepBytes(12), prof: keepBytes(12), enof: keepBytes(12) }),
  },
  edts: {
    children: defineRules({ elst: (box) => measureTable(box, readVersion(box) === 1 ? 20 : 12) }),
  },
  mdia: { children: MEDIA_RULES },
});

export const MOVIE_RULES = defineRules({
  mvhd: keepVersionedBytes(100, 112),
  // Each trak is filtered separately, with TRACK_RULES.
  trak: keepAll,
});
