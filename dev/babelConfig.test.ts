import { transformSync } from '@babel/core';

/** Compiles one element as Metro does for a phone, as if it stood in `filename`. */
function compileElement(filename: string) {
  const caller = { name: 'metro', bundler: 'metro', platform: 'ios' };
  return transformSync('export default <Pressable />;', { filename, caller })?.code;
}

test('the app’s elements render through NativeWind', () => {
  expect(compileElement('src/components/Button.tsx')).toContain('react-native-css-interop');
});

test('calendar-kit’s elements bypass NativeWind, which drops their function styles', () => {
  const actual = compileElement('node_modules/@howljs/calendar-kit/src/components/EventItem.tsx');

  expect(actual).toContain('"react/jsx-runtime"');
});
