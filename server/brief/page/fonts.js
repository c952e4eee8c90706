import { readFileSync } from 'node:fs';
import { sum } from '@transom/domain/figures';
import { create } from 'fontkit';

export const UNPRINTABLE = '[?]';

// Fredoka has Hebrew letters, but words here are only ever set from left to right.
const RIGHT_TO_LEFT = /\p{Script=Hebrew}/u;
const NOT_LETTERS = /[\p{Emoji_Presentation}\p{Cf}\p{Variation_Selector}]/gu;

function load(family, cut) {
  const name = `${family}_${cut}`;
  const file = import.meta.resolve(`@expo-google-fonts/${family.toLowerCase()}/${cut}/${name}.ttf`);
  const bytes = readFileSync(new URL(file));
  const font = create(bytes);
  const covers = (word) =>
    !RIGHT_TO_LEFT.test(word) &&
    [...word].every((letter) => font.hasGlyphForCodePoint(letter.codePointAt(0)));
  const advanceOf = (letter) => font.glyphForCodePoint(letter.codePointAt(0)).advanceWidth;
  const emsOf = (words) => sum([...words].map(advanceOf)) / font.unitsPerEm;
  return { name, bytes, covers, emsOf };
}

// Nunito has the Vietnamese, Central European and Cyrillic letters that Fredoka lacks.
const FACES = {
  regular: [load('Fredoka', '400Regular'), load('Nunito', '600SemiBold')],
  medium: [load('Fredoka', '500Medium'), load('Nunito', '700Bold')],
  bold: [load('Fredoka', '600SemiBold'), load('Nunito', '800ExtraBold')],
};

export function registerFonts(doc) {
  for (const { name, bytes } of Object.values(FACES).flat()) doc.registerFont(name, bytes);
}

/**
 * Chooses the font that can set the most of a text's words, so that a name never changes font
 * halfway, and marks the words that it can't. Emoji and invisible characters are left out.
 */
export function typeset(given, weight = 'regular') {
  const words =
    given
      .normalize()
      .replace(NOT_LETTERS, '')
      .match(/[^\s\p{Cc}]+/gu) ?? [];
  const [{ font, missing }] = FACES[weight]
    .map((face) => ({ font: face, missing: words.filter((word) => !face.covers(word)) }))
    .sort((a, b) => a.missing.length - b.missing.length);
  const printable = words.map((word) => (missing.includes(word) ? UNPRINTABLE : word)).join(' ');
  return { font, printable, complete: missing.length === 0 };
}
