import { bindUnits } from './typography';

it.each([
  ['3 h 7 min', '3\u00a0h 7\u00a0min'],
  ['1.8 km・推定76 kcal', '1.8\u00a0km・推定76\u00a0kcal'],
  ['in 30 s', 'in 30\u00a0s'],
])('binds each unit of "%s" to its number', (text, expectedText) => {
  expect(bindUnits(text)).toBe(expectedText);
});

it('does not bind a word that only starts like a unit', () => {
  expect(bindUnits('30 stations')).toBe('30 stations');
});
