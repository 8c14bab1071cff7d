/** Captures the amount, its unit, and any "and a half" or further minutes. */
function createLengthPattern(before: string, units: string, after = ''): RegExp {
  const amount = String.raw`(half(?: an)?|an?(?= )|\d+(?:\.\d+)?)`;
  const remainder = String.raw`(?:( and a half)|(?: and)? ?(\d\d) ?(?:m|mins?|minutes)?)?`;
  return new RegExp(String.raw`${before}${amount}[ -]?(${units})${remainder}\b${after}`, 'i');
}

const CLOCK_UNITS = 'hours?|hrs?|h|minutes?|mins?';
const LENGTH_PATTERNS = [
  // "for 2 days", "for an hour and a half", "for 1h30"
  createLengthPattern(String.raw`\bfor (?:about )?`, `${CLOCK_UNITS}|m|days?|weeks?`),
  // "30 min call", "book a 2-hour workshop"
  createLengthPattern(String.raw`(?<=^|\ban? |^block )(?<!half an )`, CLOCK_UNITS, '(?= )'),
  // "Friday 3pm, 45 min", "Friday 3pm (2h)"
  createLengthPattern(String.raw`(?:, |\(|(?<=\d[ap]m) )`, CLOCK_UNITS, String.raw`\)?`),
];
const AMOUNT_WORDS: Record<string, number> = { half: 0.5, 'half an': 0.5, a: 1, an: 1 };
const MINUTES_BY_UNIT_INITIAL: Record<string, number> = { m: 1, h: 60, d: 1440, w: 10080 };

/** Cuts a stated length out of `text`, where chrono would read it as a time from now. */
export function extractDuration(text: string): { durationMinutes?: number; remainingText: string } {
  const match = LENGTH_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean);
  const [phrase, amount, unit, half, extraMinutes = 0] = match ?? [];
  if (!phrase || !amount || !unit) return { remainingText: text };

  const unitCount = (AMOUNT_WORDS[amount.toLowerCase()] ?? Number(amount)) + (half ? 0.5 : 0);
  const unitMinutes = MINUTES_BY_UNIT_INITIAL[unit.charAt(0).toLowerCase()] ?? 1;
  return {
    durationMinutes: unitCount * unitMinutes + Number(extraMinutes),
    remainingText: text.replace(phrase, ''),
  };
}
