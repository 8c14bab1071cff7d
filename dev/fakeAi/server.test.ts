import axios from 'axios';

import { startFakeAiServer } from './server';

const PROMPT = 'Local time: 2027-01-12T10:20:00-05:00\nTime zone: America/New_York';

async function postCompletion(prompt: string, text: string) {
  const server = await startFakeAiServer(0);
  const messages = [{ content: prompt }, { content: text }];
  try {
    return await axios.post<{ choices: [{ message: { content: string } }] }>(
      `${server.baseUrl}/chat/completions`,
      { model: 'fake', messages },
      { validateStatus: null },
    );
  } finally {
    await server.close();
  }
}

describe('startFakeAiServer', () => {
  it.each([
    [
      'Shift Friday 10pm to 6am',
      { date: '2027-01-15', time: '22:00', endDate: '2027-01-16', endTime: '06:00' },
    ],
    ['Offsite Feb 15-17', { date: '2027-02-15', time: null, endDate: '2027-02-17', endTime: null }],
  ])('answers "%s" in wall-clock time with an inclusive last day', async (text, expected) => {
    const { data } = await postCompletion(PROMPT, text);

    expect(JSON.parse(data.choices[0].message.content)).toMatchObject(expected);
  });

  it('refuses a prompt without the date context', async () => {
    const { status } = await postCompletion('Make a draft.', 'Buy milk');

    expect(status).toBe(400);
  });
});
