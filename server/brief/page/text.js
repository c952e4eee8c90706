import { typeset } from './fonts.js';
import { COLOR } from './look.js';

const ALIGNMENTS = { left: 0, center: 0.5, right: 1 };
const HALF_CAPITAL = 0.35;

function wrap(words, fits, mostLines) {
  // A word wider than the line is broken between letters.
  const pieces = words.split(/(?<=[ -])/).flatMap((word) => (fits(word) ? word : [...word]));
  const lines = [''];
  for (const piece of pieces) {
    if (fits(lines.at(-1) + piece)) lines.push(lines.pop() + piece);
    else if (lines.length < mostLines) lines.push(piece);
    else {
      const letters = [...lines.pop().trimEnd()];
      while (letters.length > 0 && !fits(`${letters.join('')}…`)) letters.pop();
      return [...lines, `${letters.join('')}…`];
    }
  }
  return lines;
}

/** A block of wrapped text in one of the TYPE styles. Past its `lines`, it ends in an ellipsis. */
export const text = (words, style) => (sheet, width) => {
  const { size, weight, color = COLOR.ink, leading = 1.27, align = 'left', lines } = style;
  const { font, printable, complete } = typeset(String(words), weight);
  sheet.hasUnprintable ||= !complete;
  const widthOf = (line) => font.emsOf(line.trimEnd()) * size;
  const wrapped = wrap(printable, (line) => widthOf(line) <= width, lines ?? sheet.mostLines);

  return {
    width: Math.max(...wrapped.map(widthOf)),
    height: wrapped.length * size * leading,
    draw(x, y) {
      wrapped.forEach((line, index) => {
        const left = x + (width - widthOf(line)) * ALIGNMENTS[align];
        const baseline = y + size * (leading * (index + 0.5) + HALF_CAPITAL);
        sheet.doc.font(font.name, size).fillColor(color);
        sheet.doc.text(line.trimEnd(), left, baseline, {
          lineBreak: false,
          baseline: 'alphabetic',
          // Fredoka's handling of "fi" garbles every f and i when the text is copied or read aloud.
          // Kerning would take most of a brief's time.
          features: { ccmp: false, kern: false },
        });
      });
    },
  };
};
