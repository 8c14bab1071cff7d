import { act } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { type Services, ServicesContext } from '@/lib/services';

import { createTestDevice, type TestDevice } from './testDevice';
import type { TestPlanner } from './testPlanner';

type RenderOptions = { route?: string; services?: Partial<Services> };

/** The planner, the root layout's queries and a screen's queries each start after the one before. */
const RENDER_PASS_COUNT = 6;
const FRAME_MS = 16;

/** Lets pending reads, writes and renders finish. `renderRouter` turns on Jest's fake timers. */
export async function flushUpdates(): Promise<void> {
  for (let pass = 0; pass < RENDER_PASS_COUNT; pass += 1) {
    await act(() => jest.advanceTimersByTimeAsync(FRAME_MS));
  }
}

/** Renders the real routes of app/ on `testPlanner`, and resolves when the screen has its data. */
export async function renderApp(
  testPlanner: TestPlanner,
  { route = '/', services }: RenderOptions = {},
): Promise<TestDevice & { getPathname(): string }> {
  const device = createTestDevice(testPlanner, services);
  const { getPathname } = renderRouter('./app', {
    initialUrl: route,
    wrapper: ({ children }) => (
      <ServicesContext value={device.services}>{children}</ServicesContext>
    ),
  });
  await flushUpdates();
  return { ...device, getPathname };
}
