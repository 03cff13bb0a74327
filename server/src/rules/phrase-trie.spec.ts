import * as fc from 'fast-check';
import {describe, expect, it} from 'vitest';

import {PhraseTrie} from './phrase-trie.js';

// A small alphabet makes shared prefixes and overlaps frequent.
const unit = fc.constantFrom('a', 'b', ' ', '会', '🎉');

describe('PhraseTrie', () => {
  it('finds the same phrases as String.prototype.includes', () =>
    fc.assert(
      fc.property(
        fc.array(fc.string({unit, maxLength: 4})),
        fc.array(fc.string({unit})),
        (phrases, texts) => {
          const trie = new PhraseTrie(phrases);

          expect(texts.map(text => new Set(trie.findPhrases(text)))).toEqual(
            texts.map(
              text => new Set(phrases.filter(phrase => text.includes(phrase))),
            ),
          );
        },
      ),
      {seed: 20_270_110, numRuns: 300},
    ));
});
