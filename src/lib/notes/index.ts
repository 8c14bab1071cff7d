import { tokenize } from 'linkifyjs';

import { isSupportedLink } from '@/lib/links';
import type { Item } from '@/lib/model';

import { isHtml, type NoteSegment, parseHtml } from './html';

export type { NoteSegment };

/** Only an event's notes can be HTML. Markup in a task's notes is text that the user typed. */
export function hasHtmlNotes(notes: string, kind: Item['kind']): boolean {
  return kind === 'event' && isHtml(notes);
}

function detectLinks(text: string): NoteSegment[] {
  const segments: NoteSegment[] = [];
  for (const token of tokenize(text)) {
    const href = token.isLink ? token.toHref('https') : '';
    const url = token.isLink && isSupportedLink(href) ? href : null;
    const last = segments[segments.length - 1];
    if (url === null && last?.url === null) last.text += token.v;
    else segments.push({ text: token.v, url });
  }
  return segments;
}

/** Splits HTML or plain `notes` into text and links, including addresses written as text. */
export function toNoteSegments(notes: string, kind: Item['kind']): NoteSegment[] {
  if (!hasHtmlNotes(notes, kind)) return detectLinks(notes);
  return parseHtml(notes).flatMap((segment) =>
    segment.url === null ? detectLinks(segment.text) : segment,
  );
}

function formatSegment({ text, url }: NoteSegment): string {
  if (url === null) return text;
  const isAddressVisible = text.includes(url.replace(/^(https?:\/\/|mailto:|tel:)|\/$/g, ''));
  return isAddressVisible ? text : `${text} (${url})`;
}

/**
 * Plain `notes` unchanged, or HTML `notes` as text. A link's address follows its label, so that
 * saving the text from the form loses no link.
 */
export function toNoteText(notes: string, kind: Item['kind']): string {
  return hasHtmlNotes(notes, kind) ? parseHtml(notes).map(formatSegment).join('') : notes;
}
