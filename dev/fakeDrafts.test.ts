import { listMismatches, readSentences } from './evalDrafts/sentences';
import { createFakeDraft } from './fakeDrafts';

// A Tuesday.
const DATE_CONTEXT = { now: '2027-01-12T10:20:00-05:00', timezone: 'America/New_York' };

describe('createFakeDraft', () => {
  it.each(readSentences())('drafts "$text" as labelled', ({ expected, ...request }) => {
    expect(listMismatches(expected, createFakeDraft(request))).toEqual([]);
  });

  it.each([
    ['Tennis Sunday 2-4', '2027-01-17T14:00:00-05:00', '2027-01-17T16:00:00-05:00'],
    ['Planning tomorrow 11-1', '2027-01-13T11:00:00-05:00', '2027-01-13T13:00:00-05:00'],
    ['Movie night Saturday 7:30', '2027-01-16T19:30:00-05:00', '2027-01-16T20:30:00-05:00'],
    ['Morning run tomorrow 6:30', '2027-01-13T06:30:00-05:00', '2027-01-13T07:30:00-05:00'],
    ['30 min call tomorrow at 11', '2027-01-13T11:00:00-05:00', '2027-01-13T11:30:00-05:00'],
    ['Lunch with Kim on Friday', '2027-01-15T12:00:00-05:00', '2027-01-15T13:00:00-05:00'],
    ['Dinner tonight', '2027-01-12T19:00:00-05:00', '2027-01-12T20:00:00-05:00'],
    ['Oil change Saturday morning', '2027-01-16T09:00:00-05:00', '2027-01-16T10:00:00-05:00'],
    ['Physio at half past two', '2027-01-12T14:30:00-05:00', '2027-01-12T15:30:00-05:00'],
    ['Plumber between 2 and 4pm', '2027-01-12T14:00:00-05:00', '2027-01-12T16:00:00-05:00'],
    ['Review Friday 3pm (45 min)', '2027-01-15T15:00:00-05:00', '2027-01-15T15:45:00-05:00'],
    ['Review Friday 3pm for 1h30', '2027-01-15T15:00:00-05:00', '2027-01-15T16:30:00-05:00'],
    ['Gig Friday 9pm till midnight', '2027-01-15T21:00:00-05:00', '2027-01-16T00:00:00-05:00'],
    ['Work 9-5 tomorrow', '2027-01-13T09:00:00-05:00', '2027-01-13T17:00:00-05:00'],
    ['Conference Feb 8 for 3 days', '2027-02-08', '2027-02-11'],
  ])('reads the start and end of "%s"', (text, start, end) => {
    expect(createFakeDraft({ text, ...DATE_CONTEXT })).toMatchObject({ type: 'event', start, end });
  });

  it.each([
    ['Schedule a meeting with Kim on Friday at 3', 'event', 'Meeting with Kim'],
    ['Book club Thursday 7pm', 'event', 'Book club'],
    ['Add a task to check the alarms', 'task', 'Check the alarms'],
    ["Prepare for Monday's meeting", 'task', "Prepare for Monday's meeting"],
  ])('reads the type and title of "%s"', (text, type, title) => {
    expect(createFakeDraft({ text, ...DATE_CONTEXT })).toMatchObject({ type, title });
  });

  it('puts the time of a task into its notes', () => {
    const actual = createFakeDraft({ text: 'Submit expenses by Friday 5pm', ...DATE_CONTEXT });

    expect(actual.notes).toBe('At 17:00');
  });

  it('lists the fields that it left empty', () => {
    const actual = createFakeDraft({ text: 'Meeting with Priya', ...DATE_CONTEXT });

    expect(actual.missingFields).toEqual(['start', 'end', 'notes']);
  });
});

describe('listMismatches', () => {
  it('names the field that differs', () => {
    const draft = createFakeDraft({ text: 'Buy milk', ...DATE_CONTEXT });

    const actual = listMismatches({ title: 'buy milk', due: '2027-01-13' }, draft);

    expect(actual).toEqual(['due: expected "2027-01-13", actual null']);
  });
});
