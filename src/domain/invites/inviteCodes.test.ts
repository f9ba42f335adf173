import { parseInviteCode } from './inviteCodes';

describe('parseInviteCode', () => {
  it.each([
    'K7QM2XHD',
    ' k7qm 2xhd\n',
    'K7QM-2XHD',
    'K7QM–2XHD',
    'Ｋ７ＱＭ　２ＸＨＤ',
    'branchline://join/K7QM2XHD',
    'https://trips.example.com/join/k7qm2xhd/?utm_source=chat',
    'Plan “Kyoto” with me: https://trips.example.com/join/K7QM2XHD. See you!',
  ])('reads the code from %j', (text) => {
    expect(parseInviteCode(text)).toBe('K7QM2XHD');
  });

  it.each(['', 'K7QM2XH', 'K7QM2XHDA', 'K7QM2XH0', 'https://trips.example.com/join/K7QM'])(
    'returns null for %j',
    (text) => {
      expect(parseInviteCode(text)).toBeNull();
    },
  );
});
