/** The sizes that the decoder configurations of H.264, HEVC and MPEG-4 state for themselves. */
import { createView } from '../bytes';
import type { Box } from './boxes';

const AVC_HEADER_SIZE = 5;
const AVC_EXTENSION_FIELDS_SIZE = 3;
const HEVC_HEADER_SIZE = 22;
const VERSION_AND_FLAGS_SIZE = 4;
const STREAM_FIELDS_SIZE = 3;

/** Returns the offset after `count` NAL units that each start with a 16-bit size. */
function skipNalUnits(view: DataView, start: number, count: number): number {
  let offset = start;
  for (let index = 0; index < count; index += 1) {
    offset += 2 + view.getUint16(offset);
  }
  return offset;
}

export function measureAvcConfiguration({ payload }: Box): number {
  const view = createView(payload);
  const spsEnd = skipNalUnits(view, AVC_HEADER_SIZE + 1, view.getUint8(AVC_HEADER_SIZE) & 0x1f);
  const ppsEnd = skipNalUnits(view, spsEnd + 1, view.getUint8(spsEnd));
  // High profiles add chroma and bit depth fields. The count after them becomes 0, which drops
  // the parameters of alpha pictures.
  return ppsEnd + AVC_EXTENSION_FIELDS_SIZE;
}

export function measureHevcConfiguration({ payload }: Box): number {
  const view = createView(payload);
  const arrayCount = view.getUint8(HEVC_HEADER_SIZE);
  let offset = HEVC_HEADER_SIZE + 1;
  for (let index = 0; index < arrayCount; index += 1) {
    offset = skipNalUnits(view, offset + 3, view.getUint16(offset + 1));
  }
  return offset;
}

/** Reads the ISO/IEC 14496-1 descriptor at `tagOffset`, whose size has 7 bits a byte. */
function readDescriptor(view: DataView, tagOffset: number): { start: number; end: number } {
  let start = tagOffset + 1;
  let size = 0;
  let sizeByte: number;
  do {
    sizeByte = view.getUint8(start);
    size = size * 0x80 + (sizeByte & 0x7f);
    start += 1;
  } while (sizeByte & 0x80);
  return { start, end: start + size };
}

export function measureStreamDescriptor(esds: Box): number {
  return readDescriptor(createView(esds.payload), VERSION_AND_FLAGS_SIZE).end;
}

/** Reads objectTypeIndication from the DecoderConfigDescriptor inside the ES_Descriptor. */
export function readObjectType(esds: Box): number {
  const view = createView(esds.payload);
  const stream = readDescriptor(view, VERSION_AND_FLAGS_SIZE);
  return view.getUint8(readDescriptor(view, stream.start + STREAM_FIELDS_SIZE).start);
}
