import { concatBytes, createView, hasPrefix } from '../bytes';
import { MediaError, toMediaError } from '../mediaError';
import { createProfileSegments } from './iccProfile';
import { isFrame, validateImageSegment } from './imageSegments';
import { createOrientationSegment, isTransposed, readOrientation, UPRIGHT } from './orientation';
import { encodeSegment, Marker, MARKER_PREFIX, readSegments, type Segment } from './segments';

/** The size of the JFIF fields before the thumbnail, and of all the Adobe fields. */
const HEADER_FIELDS_SIZE = 12;

export interface CleanJpeg {
  bytes: Uint8Array;
  /** The size as displayed, after the orientation is applied. */
  width: number;
  height: number;
}

/**
 * Rebuilds a JPEG from an allowlist: the image data, the orientation, the colour profile, and the
 * JFIF and Adobe fields that select the colour transform. The pixels do not change.
 * Throws a `MediaError` for a file that it cannot parse completely.
 */
export function stripJpegMetadata(jpeg: Uint8Array): CleanJpeg {
  try {
    return rebuildJpeg(readSegments(jpeg));
  } catch (error) {
    throw toMediaError(error);
  }
}

function rebuildJpeg(segments: Segment[]): CleanJpeg {
  const imageSegments = segments.filter((segment) => !isMetadata(segment));
  imageSegments.forEach(validateImageSegment);
  const { width, height } = readFrameSize(imageSegments);
  const orientation = readOrientation(segments);

  const keptSegments = [
    ...createJfifSegments(segments),
    ...(orientation === UPRIGHT ? [] : [createOrientationSegment(orientation)]),
    ...createProfileSegments(segments),
    ...createAdobeSegments(segments),
    ...imageSegments,
  ];
  const bytes = concatBytes([
    Uint8Array.of(MARKER_PREFIX, Marker.SOI),
    ...keptSegments.flatMap(encodeSegment),
    Uint8Array.of(MARKER_PREFIX, Marker.EOI),
  ]);
  return isTransposed(orientation)
    ? { bytes, width: height, height: width }
    : { bytes, width, height };
}

function isMetadata({ marker }: Segment): boolean {
  return marker === Marker.COM || (marker >= Marker.APP0 && marker <= Marker.APP15);
}

function readFrameSize(imageSegments: Segment[]): { width: number; height: number } {
  const [frame, ...otherFrames] = imageSegments.filter(isFrame);
  const firstScanIndex = imageSegments.findIndex(({ marker }) => marker === Marker.SOS);
  if (!frame || otherFrames.length > 0 || firstScanIndex < imageSegments.indexOf(frame)) {
    throw new MediaError('a JPEG needs exactly one frame, followed by a scan');
  }
  const view = createView(frame.payload);
  const size = { height: view.getUint16(1), width: view.getUint16(3) };
  if (size.width === 0 || size.height === 0) {
    throw new MediaError(`the JPEG frame size ${size.width}x${size.height} is empty`);
  }
  return size;
}

function createJfifSegments(segments: Segment[]): Segment[] {
  const fields = findHeaderFields(segments, Marker.APP0, 'JFIF\0');
  const emptyThumbnailSize = Uint8Array.of(0, 0);
  return fields
    ? [{ marker: Marker.APP0, payload: concatBytes([fields, emptyThumbnailSize]) }]
    : [];
}

function createAdobeSegments(segments: Segment[]): Segment[] {
  const fields = findHeaderFields(segments, Marker.APP14, 'Adobe');
  return fields ? [{ marker: Marker.APP14, payload: fields }] : [];
}

function findHeaderFields(
  segments: Segment[],
  expectedMarker: number,
  prefix: string,
): Uint8Array | undefined {
  return segments
    .find(
      ({ marker, payload }) =>
        marker === expectedMarker &&
        payload.length >= HEADER_FIELDS_SIZE &&
        hasPrefix(payload, prefix),
    )
    ?.payload.subarray(0, HEADER_FIELDS_SIZE);
}
