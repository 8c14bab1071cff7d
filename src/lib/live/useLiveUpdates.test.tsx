import { act } from '@testing-library/react-native';

import { createFakeSocket, type FakeSocket } from '../../../dev/testing/fakeSocket';
import { flushUpdates, renderApp } from '../../../dev/testing/renderApp';
import { createTestPlanner } from '../../../dev/testing/testPlanner';

test.each(['setForeground', 'setConnected'] as const)(
  'the socket closes on %s(false) and a new one opens on true',
  async (setter) => {
    const testPlanner = await createTestPlanner();
    await testPlanner.connect(testPlanner.backend.addAccount('work@example.com'));
    const sockets: FakeSocket[] = [];
    function openSocket(url: string): FakeSocket {
      const socket = createFakeSocket(url);
      sockets.push(socket);
      return socket;
    }
    const device = await renderApp(testPlanner, { services: { openSocket } });

    act(() => device[setter](false));
    await flushUpdates();
    expect(sockets).toMatchObject([{ isClosed: true }]);

    act(() => device[setter](true));
    await flushUpdates();
    expect(sockets).toMatchObject([{ isClosed: true }, { isClosed: false }]);
  },
);
