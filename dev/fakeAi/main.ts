import { startFakeAiServer } from './server';

const DEFAULT_PORT = 8091;

void startFakeAiServer(Number(process.argv[2] ?? DEFAULT_PORT)).then(({ baseUrl }) => {
  console.log(`Fake AI service listening on ${baseUrl}`);
});
