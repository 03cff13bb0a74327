import * as fc from 'fast-check';
import {describe, expect, it} from 'vitest';

import {hashShortSubstrings} from './hash-short-substrings.js';

describe('hashShortSubstrings', () => {
  it('gives a text every hash of any of its substrings', async () => {
    const text = fc.string({
      unit: fc.oneof(
        fc.constant(' '),
        fc.string({unit: 'binary', maxLength: 2}),
      ),
    });

    await fc.assert(
      fc.property(text, text, text, (prefix, substring, suffix) => {
        expect(hashShortSubstrings(prefix + substring + suffix)).toEqual(
          expect.arrayContaining(hashShortSubstrings(substring)),
        );
      }),
    );
  });

  it('distinguishes the order of two letters', () => {
    expect(hashShortSubstrings('ab')).not.toEqual(
      expect.arrayContaining(hashShortSubstrings('ba')),
    );
  });
});
