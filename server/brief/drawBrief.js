import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { columns, stack } from './page/blocks.js';
import { registerFonts } from './page/fonts.js';
import { GAP, TYPE } from './page/look.js';
import { text } from './page/text.js';
import { fidelityCard } from './sections/fidelity.js';
import { focusCard } from './sections/focus.js';
import { footer } from './sections/footer.js';
import { growthCard } from './sections/growth.js';
import { header } from './sections/header.js';
import { meetingNotes } from './sections/meetingNotes.js';
import { skillsCard } from './sections/skills.js';
import { strategiesCard } from './sections/strategies.js';
import { needsFullWidth, supportCard } from './sections/support.js';

const MARGIN = 28;

// Tried in turn until the page holds everything: smaller first, then with long texts and lists cut.
const FITS = [
  ...[1, 0.95, 0.9, 0.85, 0.8, 0.75].map((scale) => ({
    scale,
    mostLines: Infinity,
    mostItems: Infinity,
  })),
  { scale: 0.8, mostLines: 3, mostItems: 5 },
  { scale: 0.8, mostLines: 2, mostItems: 3 },
  { scale: 0.75, mostLines: 1, mostItems: 3 },
];

function body(brief) {
  const cards = [growthCard, skillsCard, fidelityCard, supportCard];
  const [growth, skills, fidelity, support] = cards.map((card) => card(brief));
  const row = (blocks, shares) => columns(blocks, { shares, gap: GAP });
  const [upper, lower] = needsFullWidth(brief)
    ? [row([growth, skills, fidelity], [4, 6, 3]), support]
    : [row([growth, skills], [5, 7]), row([fidelity, support], [1, 2])];
  const plan = brief.focus ? focusCard(brief) : strategiesCard(brief);
  return stack([header(brief), text(brief.summary, TYPE.lead), upper, plan, lower], GAP);
}

function fitToPage(doc, brief) {
  let fitted;
  for (const { scale, ...limits } of FITS) {
    const sheet = { doc, ...limits };
    const [width, height] = [doc.page.width, doc.page.height].map(
      (length) => (length - 2 * MARGIN) / scale,
    );
    const [top, foot] = [body(brief), footer(brief)].map((block) => block(sheet, width));
    const spare = height - top.height - GAP - foot.height;
    fitted = { sheet, scale, width, height, top, foot, spare };
    if (spare >= 0) break;
  }
  return fitted;
}

/** `brief` is a classroom profile, with `schoolName` and whether to print `names`. */
export function drawBrief(brief) {
  const doc = new PDFDocument({
    size: 'LETTER',
    font: null,
    lang: 'en-US',
    displayTitle: true,
    info: { Title: `${brief.classroom.name}: classroom brief`, Creator: 'Transom' },
  });
  registerFonts(doc);

  const { sheet, scale, width, height, top, foot, spare } = fitToPage(doc, brief);
  doc.translate(MARGIN, MARGIN).scale(scale);
  top.draw(0, 0);
  const notes = meetingNotes(sheet, width);
  if (notes.height <= spare - GAP) notes.draw(0, top.height + GAP, spare - GAP);
  foot.draw(0, height - foot.height);
  doc.end();
  return buffer(doc);
}
