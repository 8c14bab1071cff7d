import { render, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { WindowContent, WindowOverlay } from './WindowOverlay';

function TestWindow({ overlay }: { overlay?: ReactNode }) {
  return (
    <>
      <WindowContent>
        <Text>Screen</Text>
      </WindowContent>
      {overlay}
    </>
  );
}

test('a modal overlay hides the content from screen readers', () => {
  render(<TestWindow overlay={<WindowOverlay />} />);

  expect(screen.queryByText('Screen')).toBeNull();
});

test('the content is accessible again after the modal overlay unmounts', () => {
  render(<TestWindow overlay={<WindowOverlay />} />);

  screen.rerender(<TestWindow />);

  expect(screen.getByText('Screen')).toBeOnTheScreen();
});

test('a non-modal overlay leaves the content accessible', () => {
  render(<TestWindow overlay={<WindowOverlay isModal={false} />} />);

  expect(screen.getByText('Screen')).toBeOnTheScreen();
});
