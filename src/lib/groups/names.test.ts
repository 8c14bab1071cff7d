import { createUniqueName } from './names';

test('a numbered name stays within 40 characters', () => {
  expect(createUniqueName('x'.repeat(40), ['x'.repeat(40)])).toBe(`${'x'.repeat(38)} 2`);
});
