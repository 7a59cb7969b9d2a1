import { formatAmount, parseCents } from '../../src/utils/money';

test.each([
  ['20', 2000],
  ['20.00', 2000],
  ['20,00', 2000],
  ['19.99', 1999],
  ['1.1', 110],
  [' .5 ', 50],
  ['20.', 2000],
])('%j is %i cents', (text, expectedCents) => {
  expect(parseCents(text)).toBe(expectedCents);
});

test.each(['0.001', '', '.', '-5', '1e3', '1,234', '1.2.3', '0x10', 'NaN'])(
  '%j is not an amount',
  (text) => {
    expect(parseCents(text)).toBeNull();
  },
);

test('a formatted amount parses to the same cents', () => {
  expect(parseCents(formatAmount(123450))).toBe(123450);
});
