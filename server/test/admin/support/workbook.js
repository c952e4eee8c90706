import { strToU8, zipSync } from 'fflate';

const MAIN = 'xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main"';
const RELATIONSHIPS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

const STYLES = `<styleSheet ${MAIN}>
  <numFmts count="1"><numFmt numFmtId="164" formatCode="0000"/></numFmts>
  <cellStyleXfs count="1"><xf numFmtId="0"/></cellStyleXfs>
  <cellXfs count="4"><xf numFmtId="0"/><xf numFmtId="14"/><xf numFmtId="9"/><xf numFmtId="164"/></cellXfs>
</styleSheet>`;

export const serialOf = (day) => (Date.parse(day) - Date.parse('1899-12-30')) / 86_400_000;

const cell = (attributes, value, formula = '') => ({
  attributes,
  xml: `${formula}<v>${value}</v>`,
});

export const dateCell = (day) => cell(' s="1"', serialOf(day));
export const percentCell = (percent) => cell(' s="2"', percent / 100);
export const zeroPaddedCell = (id) => cell(' s="3"', Number(id));
export const errorCell = (code) => cell(' t="e"', code, '<f>1/0</f>');
export const formulaCell = (formula, result = '') => cell('', result, `<f>${formula}</f>`);

/** The files inside an .xlsx. `sheets` maps names to rows of text, numbers, booleans or the cells above. */
export function workbookParts(sheets) {
  const strings = new Map();
  function asCell(value) {
    if (typeof value === 'object') return value;
    if (typeof value === 'number') return cell('', value);
    if (typeof value === 'boolean') return cell(' t="b"', Number(value));
    if (!strings.has(value)) strings.set(value, strings.size);
    return cell(' t="s"', strings.get(value));
  }
  function rowXml(values, row) {
    const cells = values.map((value, column) => {
      if (value === '') return '';
      const { attributes, xml } = asCell(value);
      return `<c r="${String.fromCharCode(65 + column)}${row + 1}"${attributes}>${xml}</c>`;
    });
    return `<row r="${row + 1}">${cells.join('')}</row>`;
  }

  const parts = { 'xl/styles.xml': STYLES };
  const link = (id, type, target) =>
    `<Relationship Id="${id}" Type="${RELATIONSHIPS}/${type}" Target="${target}"/>`;
  const links = ['styles', 'sharedStrings'].map((name) => link(name, name, `${name}.xml`));
  const tabs = Object.entries(sheets).map(([name, rows], index) => {
    const path = `worksheets/sheet${index + 1}.xml`;
    const data = rows.map(rowXml).join('');
    parts[`xl/${path}`] = `<worksheet ${MAIN}><sheetData>${data}</sheetData></worksheet>`;
    links.push(link(`rId${index}`, 'worksheet', path));
    return `<sheet name="${name}" sheetId="${index + 1}" r:id="rId${index}"/>`;
  });
  const texts = [...strings.keys()].map(
    (text) => `<si><t>${text.replaceAll('&', '&amp;')}</t></si>`,
  );
  return {
    ...parts,
    'xl/sharedStrings.xml': `<sst ${MAIN}>${texts.join('')}</sst>`,
    'xl/workbook.xml': `<workbook ${MAIN} xmlns:r="${RELATIONSHIPS}"><sheets>${tabs.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships xmlns="http://schemas.openxmlformats.org/package/2006/relationships">${links.join('')}</Relationships>`,
  };
}

export function zipped(parts) {
  const files = Object.entries(parts).map(([path, text]) => [path, strToU8(text)]);
  return Buffer.from(zipSync(Object.fromEntries(files), { level: 1 }));
}

export const workbook = (sheets) => zipped(workbookParts(sheets));
