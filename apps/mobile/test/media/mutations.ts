import fc from 'fast-check';

import { MediaError } from '../../src/media/mediaError';

export const PROPERTY_OPTIONS = { seed: 20_270_110, numRuns: 1_500 };

/** The values that break length and count fields most often, and any other byte. */
const byteValue = fc.oneof(fc.constantFrom(0, 1, 0x7f, 0x80, 0xff), fc.nat(255));

/** Copies of `original` with 1 to 4 bytes replaced. */
export function mutateBytes(original: Uint8Array): fc.Arbitrary<Uint8Array> {
  const edit = fc.tuple(fc.noBias(fc.nat(original.length - 1)), byteValue);
  return fc.array(edit, { minLength: 1, maxLength: 4 }).map((edits) => {
    const mutated = original.slice();
    edits.forEach(([offset, value]) => mutated.set([value], offset));
    return mutated;
  });
}

export function truncateBytes(original: Uint8Array): fc.Arbitrary<Uint8Array> {
  return fc.noBias(fc.nat(original.length - 1)).map((length) => original.slice(0, length));
}

/** Returns the filter's output, or no bytes for a refusal. Any other error fails the test. */
export async function cleanOrRefuse(clean: () => Promise<Uint8Array>): Promise<Uint8Array> {
  try {
    return await clean();
  } catch (error) {
    if (error instanceof MediaError) {
      return new Uint8Array();
    }
    throw error;
  }
}
