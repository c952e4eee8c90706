// Made on first use, since it is slow to make and the first screen sorts no text.
let collator;

/** Only equal texts tie, so no order rests on the order of rows. The collator ties 1 with 01. */
export function compareText(a, b) {
  collator ??= new Intl.Collator('en', { numeric: true });
  return collator.compare(a, b) || (a > b) - (a < b);
}

// These letters have no separate accent to drop.
const PLAIN_LETTERS = { ł: 'l', đ: 'd', ø: 'o', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe' };

/** Text without case, accents, stray spaces or a particular kind of apostrophe. */
export const fold = (text) =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[łđøıßæœ]/g, (letter) => PLAIN_LETTERS[letter])
    .replace(/[‘’ʼʻ`´′]/g, "'")
    .replace(/\s+/g, ' ')
    .trim();

export const searchWords = (search) => fold(search).split(' ').filter(Boolean);

/** The items whose text holds every word of the search. */
export function filterBySearch(items, search, textOf) {
  const words = searchWords(search);
  if (words.length === 0) return items;
  return items.filter((item) => {
    const text = fold(textOf(item));
    return words.every((word) => text.includes(word));
  });
}

export const counted = (count, one, many = `${one}s`) => `${count} ${count === 1 ? one : many}`;

export const countedChildren = (count) => counted(count, 'child', 'children');

export const isOrAre = (count) => (count === 1 ? 'is' : 'are');

/** "A", "A and B", "A, B and C". */
export const listed = (words) =>
  words.length < 2
    ? words.join('')
    : `${words.slice(0, -1).join(', ')} and ${words[words.length - 1]}`;

/** Joins the facts that are known with middle dots. */
export const dotted = (...facts) => facts.filter(Boolean).join(' · ');
