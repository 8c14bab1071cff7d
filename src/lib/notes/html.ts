import { Parser } from 'htmlparser2';

import { isSupportedLink } from '@/lib/links';

/** A run of text. `url` is null outside a link. */
export type NoteSegment = { text: string; url: string | null };

// Google does not say whether notes are HTML. A lone "<" or "Sam <sam@example.com>" is plain text.
const HTML_PATTERN =
  /<\/(a|b|i|u|p|em|strong|span|font|div|ul|ol|li|h[1-6]|table|pre|blockquote|body|html|html-blob)>|<(br|hr)\s*\/?>/i;
const BLOCK_TAG_PATTERN = /^(p|div|ul|ol|li|h[1-6]|table|tr|pre|blockquote|hr)$/;
const HIDDEN_TAGS = ['head', 'script', 'style'];

export function isHtml(notes: string): boolean {
  return HTML_PATTERN.test(notes);
}

/** Keeps the text, links, line breaks and list markers of `html`. */
export function parseHtml(html: string): NoteSegment[] {
  const segments: NoteSegment[] = [];
  /** The next number of each open list; null for a bulleted one. */
  const listCounters: (number | null)[] = [];
  let url: string | null = null;
  let hiddenDepth = 0;
  // Breaks and markers are written with the next visible text, so none leads or trails the notes.
  let pendingBreakCount = 0;
  let pendingMarker = '';

  function appendSegment(text: string, segmentUrl: string | null): void {
    const last = segments[segments.length - 1];
    if (last?.url === segmentUrl) last.text += text;
    else if (text !== '') segments.push({ text, url: segmentUrl });
  }

  function appendLine(line: string): void {
    const isLineStart = segments.length === 0 || pendingBreakCount > 0;
    if (isLineStart && line.trim() === '') return;
    const breaks = segments.length === 0 ? '' : '\n'.repeat(Math.min(pendingBreakCount, 2));
    appendSegment(breaks + pendingMarker, null);
    appendSegment(isLineStart ? line.trimStart() : line, url);
    pendingBreakCount = 0;
    pendingMarker = '';
  }

  function breakAtBlock(tag: string): void {
    if (!BLOCK_TAG_PATTERN.test(tag)) return;
    pendingBreakCount = Math.max(pendingBreakCount, tag === 'p' && pendingMarker === '' ? 2 : 1);
  }

  function takeListMarker(): string {
    const number = listCounters[listCounters.length - 1];
    if (!number) return '• ';
    listCounters[listCounters.length - 1] = number + 1;
    return `${number}. `;
  }

  new Parser({
    onopentag(tag, { href = '' }) {
      breakAtBlock(tag);
      if (HIDDEN_TAGS.includes(tag)) hiddenDepth += 1;
      else if (tag === 'a') url = isSupportedLink(href) ? href.trim() : null;
      else if (tag === 'br') pendingBreakCount += 1;
      else if (tag === 'ul' || tag === 'ol') listCounters.push(tag === 'ol' ? 1 : null);
      else if (tag === 'li') pendingMarker = takeListMarker();
      else if (tag === 'td' || tag === 'th') appendLine(' ');
    },
    ontext(text) {
      if (hiddenDepth > 0) return;
      // Google shows a newline in HTML notes as a line break, unless it only indents the markup.
      if (pendingBreakCount > 0 && text.trim() === '') return;
      text.split(/\r?\n/).forEach((line, index) => {
        if (index > 0) pendingBreakCount += 1;
        appendLine(line);
      });
    },
    onclosetag(tag) {
      breakAtBlock(tag);
      if (HIDDEN_TAGS.includes(tag)) hiddenDepth -= 1;
      else if (tag === 'a') url = null;
      else if (tag === 'ul' || tag === 'ol') listCounters.pop();
      else if (tag === 'li') pendingMarker = '';
    },
  }).end(html);

  return segments;
}
