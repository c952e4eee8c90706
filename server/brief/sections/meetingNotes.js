import { COLOR } from '../page/look.js';
import { card, CARD_PADDING } from '../page/parts.js';

const RULING = 21;

/** Ruled lines to write on, filling whatever height it is given. */
export function meetingNotes(sheet, width) {
  const [down, across] = CARD_PADDING;
  const frame = card('Notes and next steps', null, [])(sheet, width);
  function draw(x, y, height) {
    frame.draw(x, y, height);
    for (let rule = frame.height - down + RULING; rule <= height - down; rule += RULING) {
      sheet.doc.lineWidth(0.5).moveTo(x + across, y + rule);
      sheet.doc.lineTo(x + width - across, y + rule).stroke(COLOR.edge);
    }
  }
  return { height: frame.height + RULING, draw };
}
