import { applyDateEdit, isExistingDate, parseDateText } from '../dateText';

function typeKeys(keys: string) {
  return [...keys].reduce((text, key) => applyDateEdit(text, text + key), '');
}

describe('applyDateEdit', () => {
  const cases = [
    ['14072023', '14 / 07 / 2023'],
    ['14/7/2023', '14 / 07 / 2023'],
    ['4-7-2023', '04 / 07 / 2023'],
    ['4.11.2023', '04 / 11 / 2023'],
    [' 14 / 07 / 2023 ', '14 / 07 / 2023'],
  ];

  it.each(cases)('formats %j typed key by key', (keys, expected) => {
    expect(typeKeys(keys)).toBe(expected);
  });

  it.each([...cases, ['2023-07-14', '14 / 07 / 2023']])(
    'formats pasted %j',
    (text, expected) => {
      expect(applyDateEdit('', text)).toBe(expected);
    },
  );

  it.each([
    ['14 / 07 / 2023', '14 / 07 / 202'],
    ['14 / 07 / 2', '14 / 07'],
    ['14 / 0', '14'],
    ['14 / ', '14'],
    ['1', ''],
  ])('shortens %j to %j on backspace', (text, expected) => {
    expect(applyDateEdit(text, text.slice(0, -1))).toBe(expected);
  });

  it('does not shift the other digits after a deletion in the middle', () => {
    expect(applyDateEdit('14 / 07 / 2023', '1 / 07 / 2023')).toBe(
      '1 / 07 / 2023',
    );
  });

  it('ignores a ninth digit', () => {
    expect(typeKeys('140720235')).toBe('14 / 07 / 2023');
  });
});

describe('parseDateText', () => {
  it('reads the day before the month', () => {
    expect(parseDateText('4/7/2023')).toBe('2023-07-04');
  });

  it.each(['', '14 / 07 / 23', '1112023', '14 /  / 2023', '14 July 2023'])(
    'does not guess a date from %j',
    text => {
      expect(parseDateText(text)).toBeUndefined();
    },
  );
});

it.each([
  ['2024-02-29', true],
  ['2023-02-29', false],
  ['2023-04-31', false],
  ['2023-13-01', false],
  ['2023-01-00', false],
])('isExistingDate(%j) is %j', (isoDate, expected) => {
  expect(isExistingDate(isoDate)).toBe(expected);
});
