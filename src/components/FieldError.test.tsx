import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { FieldError } from './FieldError';

test('an error is announced to the screen reader when it appears', () => {
  const { rerender } = render(<FieldError message={undefined} />);

  rerender(<FieldError message="End must be after start" />);

  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([
    ['End must be after start'],
  ]);
});
