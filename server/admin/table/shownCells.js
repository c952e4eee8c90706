// read-excel-file gives what a cell stores, which can be far from what the office sees in it: 0.62
// for 62%, 101 for the id 0101, and a blank for #REF!. Such cells are turned into the text they show.

const CELL = /<c ([^<>/]*)>(<f\b[^<>]*(?:\/>|>[^<]*<\/f>))?(?:<v>([^<]*)<\/v>|<v ?\/>)?<\/c>/g;
const BUILT_IN_FORMATS = { 9: '0%', 10: '0.00%' };

// Stands for a formula that a program wrote and no spreadsheet has worked out yet.
const UNCALCULATED = '#UNCALCULATED!';

const attribute = (tag, name) => tag.split(` ${name}="`, 2)[1]?.split('"', 1)[0];

/** A spreadsheet shows 15 digits, which hides the noise of its arithmetic. */
export const shownNumber = (number) => String(Number(number.toPrecision(15)));

function formatterFor(code = '') {
  if (/^0{2,20}$/.test(code)) return (value) => value.padStart(code.length, '0');
  if (/[0#] ?%/.test(code)) return (value) => `${shownNumber(value * 100)}%`;
}

/** By style number, a function for each style that changes what a number says. */
export function readFormatters(stylesXml = '') {
  const codes = { ...BUILT_IN_FORMATS };
  const [definitions, rest = ''] = stylesXml.split('<cellXfs');
  for (const tag of definitions.match(/<numFmt [^<>]*>/g) ?? []) {
    codes[attribute(tag, 'numFmtId')] = attribute(tag, 'formatCode');
  }
  const styles = rest.match(/<xf\b[^<>]*>/g) ?? [];
  return styles.map((tag) => formatterFor(codes[attribute(tag, 'numFmtId')]));
}

function shownText({ type = 'n', formula, value, formatter }) {
  // A date kept as text (d) would be read in the machine's time zone.
  if (type === 'e' || type === 'd') return value;
  if (type !== 'n') return undefined;
  if (value) return formatter?.(value);
  return formula && UNCALCULATED;
}

export const withShownCells = (sheetXml, formatters) =>
  sheetXml.replace(CELL, (cell, attributes, formula, value) => {
    const tag = ` ${attributes}`;
    const formatter = formatters[attribute(tag, 's')];
    const text = shownText({ type: attribute(tag, 't'), formula, value, formatter });
    return text ? `<c r="${attribute(tag, 'r')}" t="str"><v>${text}</v></c>` : cell;
  });
