import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';
import * as z from 'zod/mini';

import type { components } from '../../src/lib/api/schema';
import { createFakeDraft } from '../fakeDrafts';

type FakeAiServer = { baseUrl: string; close(): Promise<void> };

const messageSchema = z.object({ content: z.string() });
const requestSchema = z.object({
  model: z.string(),
  messages: z.tuple([messageSchema, messageSchema]),
});
const DATE_CONTEXT = /^Local time: (.+)\nTime zone: (.+)$/m;

/** Serves `createFakeDraft` as a chat-completions endpoint. Port 0 takes any free port. */
export async function startFakeAiServer(port: number): Promise<FakeAiServer> {
  const server = createServer((request, response) => {
    if (request.method !== 'POST' || request.url !== '/v1/chat/completions') {
      sendJson(response, 404, { error: { message: 'Only POST /v1/chat/completions exists.' } });
      return;
    }
    createCompletion(request).then(
      (completion) => sendJson(response, 200, completion),
      (error: unknown) => sendJson(response, 400, { error: { message: String(error) } }),
    );
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
    async close() {
      await once(server.close(), 'close');
    },
  };
}

async function createCompletion(request: IncomingMessage): Promise<object> {
  const { model, messages } = requestSchema.parse(await json(request));
  const [prompt, sentence] = messages;
  const [, now, timezone] = DATE_CONTEXT.exec(prompt.content) ?? [];
  if (!now || !timezone) throw new Error('messages[0] lacks "Local time" and "Time zone" lines.');

  const draft = createFakeDraft({ text: sentence.content, now, timezone });
  const message = { role: 'assistant', content: JSON.stringify(toModelAnswer(draft)) };
  return {
    object: 'chat.completion',
    model,
    choices: [{ index: 0, finish_reason: 'stop', message }],
  };
}

/** Converts a draft to the wall-clock answer that server/internal/draft/prompt.go asks for. */
function toModelAnswer(draft: components['schemas']['Draft']): object {
  const { type, title, start, end, allDay, due, notes } = draft;
  const lastDay =
    allDay && end ? formatISO(subDays(parseISO(end), 1), { representation: 'date' }) : end;
  return {
    type,
    title,
    date: start?.slice(0, 10) ?? due,
    time: start?.slice(11, 16) || null,
    endDate: lastDay?.slice(0, 10) ?? null,
    endTime: end?.slice(11, 16) || null,
    timezone: null,
    notes,
  };
}

function sendJson(response: ServerResponse, status: number, body: object): void {
  response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}
