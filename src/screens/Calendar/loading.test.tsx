import { renderApp } from '../../../dev/testing/renderApp';
import { createTestPlanner } from '../../../dev/testing/testPlanner';

const mockReportLoad = jest.fn();

jest.mock('@howljs/calendar-kit', () => {
  mockReportLoad();
  return jest.requireActual('@howljs/calendar-kit');
});

test('a launch does not load the calendar library', async () => {
  const fixture = await createTestPlanner();
  await fixture.connect(fixture.backend.addAccount('work@example.com'));

  const app = await renderApp(fixture);

  expect(app.getPathname()).toBe('/');
  expect(mockReportLoad).not.toHaveBeenCalled();
});
