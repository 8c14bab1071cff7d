/** "1 task", "3 tasks". `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** "4 events · 3 tasks", without a part whose count is 0. */
export function formatItemCounts(eventCount: number, taskCount: number): string {
  const parts = [];
  if (eventCount > 0) parts.push(formatCount(eventCount, 'event'));
  if (taskCount > 0) parts.push(formatCount(taskCount, 'task'));
  return parts.join(' · ');
}

/** "3.5 h", to two decimals at most. */
export function formatHours(hours: number): string {
  return `${Number(hours.toFixed(2))} h`;
}

export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00A0');
}

export function includesIgnoringCase(texts: readonly string[], searchedText: string): boolean {
  return texts.some((text) => text.toLowerCase() === searchedText.toLowerCase());
}

/** Counts code points, as the server does, so that an emoji is one character. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function getLengthError(text: string, maxLength: number): string | undefined {
  const excessCount = countCharacters(text) - maxLength;
  return excessCount > 0
    ? `Use ${maxLength} characters or fewer (${excessCount} too many)`
    : undefined;
}
