import { act } from '@testing-library/react-native';

import { createFakeSocket, type FakeSocket } from '../../../dev/testing/fakeSocket';
import { flushUpdates, renderApp } from '../../../dev/testing/renderApp';
import { createTestPlanner } from '../../../dev/testing/testPlanner';

async function renderConnectedApp() {
  const testPlanner = await createTestPlanner();
  await testPlanner.connect(testPlanner.backend.addAccount('work@example.com'));
  const sockets: FakeSocket[] = [];
  function openSocket(url: string): FakeSocket {
    const socket = createFakeSocket(url);
    sockets.push(socket);
    return socket;
  }
  return { sockets, device: await renderApp(testPlanner, { services: { openSocket } }) };
}

describe.each(['setForeground', 'setConnected'] as const)('%s', (setter) => {
  test('false closes the socket', async () => {
    const { sockets, device } = await renderConnectedApp();

    act(() => device[setter](false));
    await flushUpdates();

    expect(sockets).toMatchObject([{ isClosed: true }]);
  });

  test('true after false opens a new socket', async () => {
    const { sockets, device } = await renderConnectedApp();
    act(() => device[setter](false));
    await flushUpdates();

    act(() => device[setter](true));
    await flushUpdates();

    expect(sockets).toMatchObject([{ isClosed: true }, { isClosed: false }]);
  });
});
