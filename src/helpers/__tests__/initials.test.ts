import {getInitials} from '../initials';

describe('getInitials', () => {
  it.each([
    ['Harbor Bank Alerts', 'HB'],
    ['"élodie" (work)', 'ÉW'],
    ['🎉 Party Shop', 'PS'],
    ['山田太郎', '山'],
    ['ليلى حداد', 'ل'],
    ['The Morning Ledger', 'ML'],
    ['Dr. Amara Nwosu', 'AN'],
  ])('abbreviates %s as %s', (name, expectedInitials) => {
    expect(getInitials(name)).toBe(expectedInitials);
  });

  it('uses the address when the name has no letters', () => {
    expect(getInitials('🎉', 'news@shop.test')).toBe('N');
  });

  it('returns a question mark for an unknown sender', () => {
    expect(getInitials('', '')).toBe('?');
  });
});
