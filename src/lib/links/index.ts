import type { CalendarEvent, Item } from '@/lib/model';

const WEB_PROTOCOLS = ['http:', 'https:'];
const LINK_PROTOCOLS = [...WEB_PROTOCOLS, 'mailto:', 'tel:'];

/** Anyone can send an invitation, so a URL from an item opens only with a listed protocol. */
function parseUrl(text: string, protocols: string[]): URL | null {
  try {
    const url = new URL(text);
    return protocols.includes(url.protocol) ? url : null;
  } catch {
    return null;
  }
}

/** Without `authuser`, Google opens the browser's default account. */
function selectGoogleAccount(url: URL, accountEmail: string): string {
  url.searchParams.set('authuser', accountEmail);
  return url.href;
}

/** Whether `text` is an absolute http, https, mailto or tel URL. */
export function isSupportedLink(text: string): boolean {
  return parseUrl(text, LINK_PROTOCOLS) !== null;
}

/** A Meet `link` opens as `accountEmail`. Other providers are not given the address. */
export function selectMeetAccount(link: string, accountEmail: string): string {
  const url = parseUrl(link, WEB_PROTOCOLS);
  return url?.hostname === 'meet.google.com' ? selectGoogleAccount(url, accountEmail) : link;
}

/** Null unless the event has a call with a web address. */
export function getJoinUrl(
  { conferenceUrl }: Pick<CalendarEvent, 'conferenceUrl'>,
  accountEmail: string,
): string | null {
  const url = parseUrl(conferenceUrl, WEB_PROTOCOLS);
  return url && selectMeetAccount(url.href, accountEmail);
}

/** Null until the item exists in Google. */
export function getGoogleUrl(
  { webUrl }: Pick<Item, 'webUrl'>,
  accountEmail: string,
): string | null {
  const url = parseUrl(webUrl, WEB_PROTOCOLS);
  return url && selectGoogleAccount(url, accountEmail);
}

/** A map search for `location`, or `location` itself when it is a web address. */
export function getLocationUrl(location: string): string {
  const query = location.trim();
  const url = /\s/.test(query) ? null : parseUrl(query, WEB_PROTOCOLS);
  return (
    url?.href ??
    `https://www.google.com/maps/search/?${new URLSearchParams({ api: '1', query }).toString()}`
  );
}
