import { MOVIE_RULES, SAMPLE_ENTRY_RULES, TRACK_RULES, type BoxRules } from './boxAllowlist';
import { readChildren, type Box, type BoxHeader } from './boxes';
import { redactBoxType, redactRange, type Redaction } from './redactions';
import type { SampleEntry } from './sampleEntries';
import type { Track } from './tracks';

const COMPRESSOR_NAME = { start: 42, end: 74 };

/** Turns a box into a zero-filled `free` box of the same size. */
export function removeBox(box: BoxHeader): Redaction[] {
  return [redactBoxType(box.start), ...redactRange(box.payloadStart, box.end)];
}

/** Returns the redactions that reduce `moov` to the allowlist. */
export function redactMovie(moov: Box, tracks: Track[]): Redaction[] {
  return [...redactChildren(moov, MOVIE_RULES), ...tracks.flatMap(redactTrack)];
}

function redactTrack({ box, kind, sampleEntries }: Track): Redaction[] {
  if (!sampleEntries) {
    return removeBox(box);
  }
  return [
    ...redactChildren(box, TRACK_RULES),
    ...sampleEntries.flatMap((entry) =>
      redactChildren(entry, SAMPLE_ENTRY_RULES, entry.fieldsSize),
    ),
    ...(kind === 'video' ? sampleEntries.flatMap(redactCompressorName) : []),
  ];
}

function redactCompressorName({ payloadStart }: SampleEntry): Redaction[] {
  return redactRange(payloadStart + COMPRESSOR_NAME.start, payloadStart + COMPRESSOR_NAME.end);
}

function redactChildren(parent: Box, rules: BoxRules, fieldsSize = 0): Redaction[] {
  const children = readChildren(parent, fieldsSize);
  const paddingStart = children[children.length - 1]?.end ?? parent.payloadStart + fieldsSize;
  return [
    ...children.flatMap((child) => redactBox(child, rules)),
    ...redactRange(paddingStart, parent.end),
  ];
}

function redactBox(box: Box, rules: BoxRules): Redaction[] {
  const rule = rules.get(box.type);
  if (typeof rule === 'object') {
    return redactChildren(box, rule.children, rule.fieldsSize);
  }
  const keptSize = rule?.(box) ?? null;
  return keptSize === null ? removeBox(box) : redactRange(box.payloadStart + keptSize, box.end);
}
