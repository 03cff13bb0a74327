import {describe, expect, it} from 'vitest';

import {isAddressedOnlyTo, isOwnAddress} from './own-addresses.js';

const OWN_ADDRESSES = ['sam.carter@gmail.com', 'sam.c@work.test'];

describe('isOwnAddress', () => {
  it.each([
    [' Sam.Carter@Gmail.com', true],
    ['sam.c+billing@work.test', true],
    ['samcarter@googlemail.com', true],
    ['samc@work.test', false],
    ['sam.carter@work.test', false],
    ['', false],
  ])('%j gives %s', (address, expected) => {
    expect(isOwnAddress(address, OWN_ADDRESSES)).toBe(expected);
  });
});

describe('isAddressedOnlyTo', () => {
  it.each([
    [OWN_ADDRESSES, true],
    [['sam.c@work.test', 'ana@work.test'], false],
    [[], false],
  ])('%j gives %s', (toAddresses, expected) => {
    expect(isAddressedOnlyTo(toAddresses, OWN_ADDRESSES)).toBe(expected);
  });
});
