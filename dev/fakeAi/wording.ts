const NUMBER_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
const SPELLED_NUMBER = new RegExp(
  String.raw`(?<=\b(?:at|past|quarter to) )(?:${NUMBER_WORDS.join('|')})\b|` +
    String.raw`\b(?:${NUMBER_WORDS.join('|')})(?=[ -](?:[ap]m|o['’]?clock|hours?|minutes?|days?|weeks?)\b)`,
  'gi',
);

/** Applied in order: a phrase that chrono misreads, and the same in words that it reads. */
const REWRITES: [RegExp, string][] = [
  [/\bhalf past (\d{1,2})\b/i, '$1:30'],
  [/\b(?:a )?quarter past (\d{1,2})\b/i, '$1:15'],
  [/(?<=\d|\d[ap]m|noon)[ -]?(?:ish|sharp)\b/i, ''],
  [/\b(?:at )?(?:around|about) (?=\d{1,2}(?::\d\d)? ?(?:[ap]m\b|$)|noon)/i, 'at '],
  [/\bbetween (\d[\d:]* ?(?:[ap]m)?) and (?=\d)/i, 'from $1 to '],
  [/\b(?:tmr|tmw|tomoro|tomm?orr?ow)\b/i, 'tomorrow'],
  [/\bweds\b/i, 'Wednesday'],
  [/(?<=\s)@ ?(?=\d)/, 'at '],
  [/\b(\d{1,2}(?::\d\d)?[ap])\b(?!\.)/, '$1m'],
  [/\b(to|till?|until) midnight\b/i, '$1 12am'],
  [/(?<!end of )\bthis (week|month)$/i, 'by the end of the $1'],
  // chrono reads "2-4" next to a day as a time range only after "from".
  [/(?<!from )\b(?=\d{1,2} ?[-–] ?\d{1,2} (?:on )?(?:\w+day|tomorrow)\b)(?<!:)/i, 'from '],
  [/(?<=(?:day|tomorrow|tonight),? )(?=\d{1,2} ?(?:[-–]|to) ?\d{1,2}(?: |$))/i, 'from '],
];

/** Rewrites informal times, such as "half past two" and "7ish", for chrono. */
export function normalizeWording(text: string): string {
  const textWithDigits = text
    .replace(SPELLED_NUMBER, (word) => String(NUMBER_WORDS.indexOf(word.toLowerCase()) + 1))
    .replace(/\b(?:a )?quarter to (\d{1,2})\b/i, (_, hour) => `${Number(hour) - 1 || 12}:45`);
  return REWRITES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    textWithDigits,
  );
}
