import { getGoogleUrl, getJoinUrl, getLocationUrl } from '.';

const EMAIL = 'noor+team@work.example';

test('a Meet link opens as the invited account', () => {
  expect(getJoinUrl({ conferenceUrl: 'https://meet.google.com/abc?authuser=0&hs=1' }, EMAIL)).toBe(
    'https://meet.google.com/abc?authuser=noor%2Bteam%40work.example&hs=1',
  );
});

test.each(['https://zoom.example/j/1?pwd=x', 'https://meet.google.com.example/abc'])(
  '%s is not given the account address',
  (conferenceUrl) => {
    expect(getJoinUrl({ conferenceUrl }, EMAIL)).toBe(conferenceUrl);
  },
);

test.each(['', 'not a URL', 'javascript:void(0)', 'tel:123'])(
  '"%s" gives no Join URL',
  (conferenceUrl) => {
    expect(getJoinUrl({ conferenceUrl }, EMAIL)).toBeNull();
  },
);

test("Open in Google uses the item's account", () => {
  expect(getGoogleUrl({ webUrl: 'https://www.google.com/calendar/event?eid=abc' }, EMAIL)).toBe(
    'https://www.google.com/calendar/event?eid=abc&authuser=noor%2Bteam%40work.example',
  );
});

test('an item that is not in Google yet has no Google URL', () => {
  expect(getGoogleUrl({ webUrl: '' }, EMAIL)).toBeNull();
});

test('a location stays text in the map URL', () => {
  expect(getLocationUrl('Café A&B #2')).toBe(
    'https://www.google.com/maps/search/?api=1&query=Caf%C3%A9+A%26B+%232',
  );
});

test('a location that is a web address opens that address', () => {
  expect(getLocationUrl('https://zoom.example/j/1')).toBe('https://zoom.example/j/1');
});
