const AMOUNT = String.raw`(half an|an?|one|two|three|\d+(?:\.\d+)?)`;
/** "for 2 days", "for an hour and a half" */
const STATED_LENGTH = new RegExp(
  String.raw`\bfor ${AMOUNT} ?(h|hrs?|hours?|m|mins?|minutes?|days?|weeks?)\b( and a half)?`,
  'i',
);
/** "30 min call" */
const LEADING_LENGTH = /^(\d+(?:\.\d+)?)[ -]?(h|hr|hour|min|minute)s?\b/i;
const NUMBER_WORDS: Record<string, number> = {
  'half an': 0.5,
  a: 1,
  an: 1,
  one: 1,
  two: 2,
  three: 3,
};
const MINUTES_BY_UNIT_INITIAL: Record<string, number> = { m: 1, h: 60, d: 1440, w: 10080 };

/** Cuts a stated length out of `text`, where chrono would read it as a time from now. */
export function extractDuration(text: string): { durationMinutes?: number; remainingText: string } {
  const [phrase, amount, unit, half] = STATED_LENGTH.exec(text) ?? LEADING_LENGTH.exec(text) ?? [];
  if (!phrase || !amount || !unit) return { remainingText: text };

  const unitCount = (NUMBER_WORDS[amount.toLowerCase()] ?? Number(amount)) + (half ? 0.5 : 0);
  const unitMinutes = MINUTES_BY_UNIT_INITIAL[unit.charAt(0).toLowerCase()] ?? 1;
  return { durationMinutes: unitCount * unitMinutes, remainingText: text.replace(phrase, '') };
}
