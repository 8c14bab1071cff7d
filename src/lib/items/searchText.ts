const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Removes case and accents. Upper case, unlike lower case, also equates ß with ss and ς with σ. */
export function foldSearchText(text: string): string {
  return text.normalize('NFD').replace(COMBINING_MARKS, '').toUpperCase();
}
