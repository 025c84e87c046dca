const MAX_INLINE_NAME_LENGTH = 20;

/** "1 report", "1,420 reports". */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}

/** "Leo", "Leo and Maya", "Dana, Leo and Maya". */
export function formatList(items: string[]): string {
  return items.length < 2
    ? items.join('')
    : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

/** "Tornado warning" for "Tornado Warning". */
export function formatSentenceCase(text: string): string {
  return text.charAt(0) + text.slice(1).toLowerCase();
}

/** For a name inside a sentence whose ending must stay visible. */
export function truncateName(name: string): string {
  const prefix = Array.from(name).slice(0, MAX_INLINE_NAME_LENGTH).join('');
  return prefix === name ? name : `${prefix.trimEnd()}…`;
}

/** The first code point, so that a name that starts with an emoji is not cut in half. */
export function getInitial(name: string): string {
  const [initial = '?'] = Array.from(name.trim());
  return initial.toUpperCase();
}
