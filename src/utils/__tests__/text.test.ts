import { getFirstName, getInitial, joinDetails, joinNames } from '../text';

it.each([
  ['Priya Nair', 'Priya'],
  ['  Priya   Nair ', 'Priya'],
  ['K. S. Priya', 'Priya'],
  ['Dr. Farah Khan', 'Farah'],
  ['R Ravi', 'Ravi'],
  ['प्रिया नायर', 'प्रिया'],
  ['A K', 'A K'],
  ['', ''],
])('gets the first name of "%s"', (fullName, expected) => {
  expect(getFirstName(fullName)).toBe(expected);
});

it.each([
  [' anaya', 'A'],
  ['प्रिया', 'प'],
  ['ಕಬೀರ್', 'ಕ'],
  ['🌸 Mira', '🌸'],
  [' ', ''],
])('gets the initial of "%s"', (name, expected) => {
  expect(getInitial(name)).toBe(expected);
});

it.each([
  [[], ''],
  [['Anaya'], 'Anaya'],
  [['Anaya', 'Kabir'], 'Anaya and Kabir'],
  [['Anaya', 'Kabir', 'Mira'], 'Anaya, Kabir and Mira'],
])('joins the names %j', (names, expected) => {
  expect(joinNames(names)).toBe(expected);
});

it.each(['<b>x</b>', '{{lastName}}', '$t(common.back)', "D'Souza", '$&'])(
  'keeps the name "%s" as typed',
  name => {
    expect(joinNames([name, 'Mira'])).toBe(`${name} and Mira`);
  },
);

it('omits empty details', () => {
  expect(joinDetails('7 years', null, '7-8Y', '')).toBe('7 years · 7-8Y');
});
