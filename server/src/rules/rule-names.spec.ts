import {describe, expect, it} from 'vitest';

import {createUniqueName} from './rule-names.js';

describe('createUniqueName', () => {
  it('keeps a free name', () => {
    expect(createUniqueName('Ana', ['Bank'])).toBe('Ana');
  });

  it('appends the first free number, ignoring case', () => {
    expect(createUniqueName('Ana', ['ANA', 'ana 2'])).toBe('Ana 3');
  });

  it('stays within 60 characters', () => {
    expect(createUniqueName('🎉'.repeat(70), ['🎉'.repeat(60)])).toBe(
      `${'🎉'.repeat(58)} 2`,
    );
  });
});
