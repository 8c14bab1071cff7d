import {
  casual,
  type ParsedResult,
  type ParsingComponents,
  type ParsingContext,
} from 'chrono-node';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { setDate } from 'date-fns/setDate';

const FRIDAY = 5;
/** Part of the title, not a date: "Movie night", "Monday's meeting", "the Friday show". */
const TITLE_WORD =
  /(?<!(?:day|tomorrow|at) )\bnight\b|\b\w+(?=['’]s\b)|(?<=\bthe )\w+day(?= [a-z]{4})/gi;

/** Returns the dates and times that `text` mentions: chrono's, plus a few phrases that it lacks. */
export function findDateMentions(text: string, now: Date): ParsedResult[] {
  const parser = casual.clone();
  parser.parsers.unshift(
    {
      pattern: () => /\b(?:eod|(?:the )?end of (?:the )?day)\b/i,
      extract: (context) => toComponents(context, now),
    },
    {
      pattern: () => /\b(?:the )?day after tomorrow\b/i,
      extract: (context) => toComponents(context, addDays(now, 2)),
    },
    {
      pattern: () => /\b(?:the )?end of (?:the |this )?month\b/i,
      extract: (context) => toComponents(context, endOfMonth(now)),
    },
    {
      pattern: () => /\b(?:the )?end of (?:the |this )?week\b/i,
      extract: (context) => toComponents(context, addDays(now, (FRIDAY - now.getDay() + 7) % 7)),
    },
    {
      // "the 1st" is a date at the end or before a time or preposition, but not in "the 1st floor".
      pattern: () => /\bthe (\d{1,2})(?:st|nd|rd|th)(?=\W*$|,| (?:at|for|from|in|with) | \d)/i,
      extract: (context, match) => {
        const day = Number(match[1]);
        return toComponents(context, setDate(addMonths(now, day < now.getDate() ? 1 : 0), day));
      },
    },
  );
  const searchedText = text.replace(TITLE_WORD, '_');
  // chrono mixes the machine's zone into ranges when given another, so it gets the user's wall clock.
  const reference = parseISO(format(now, "yyyy-MM-dd'T'HH:mm"));
  return parser.parse(searchedText, reference, { forwardDate: true }).filter(isDateMention);
}

function toComponents(context: ParsingContext, date: Date): ParsingComponents {
  return context.createParsingComponents({
    year: date.getFullYear(),
    month: date.getMonth() + 1,
    day: date.getDate(),
  });
}

/** Rejects words that on their own are more often part of a title: "May", "sun", "morning". */
function isDateMention({ text, start }: ParsedResult): boolean {
  const isBareMonth = start.isCertain('month') && !start.isCertain('day') && /^\w+$/.test(text);
  return !isBareMonth && !/^(?:sun|now|morning|afternoon|evening)$/i.test(text);
}
