export const capitalized = (text) => text.charAt(0).toUpperCase() + text.slice(1);

export function initials(name) {
  const words = name.trim().split(/\s+/);
  const ends = words.length > 1 ? [words[0], words[words.length - 1]] : words;
  return ends
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}
