// A block is `(sheet, width) => ({ height, draw(x, y, height) })`. Measuring comes apart from
// drawing, so that the page can be tried at several sizes. Some blocks also tell the `width` they use.
import { sum } from '@transom/domain/figures';

const withGaps = (lengths, gap) => sum(lengths) + gap * Math.max(0, lengths.length - 1);

/** Blocks from top to bottom. Those that are false or null are skipped. */
export const stack =
  (blocks, gap = 0) =>
  (sheet, width) => {
    const parts = blocks.filter(Boolean).map((block) => block(sheet, width));
    const heights = parts.map(({ height }) => height);
    function draw(x, y) {
      let top = y;
      for (const part of parts) {
        part.draw(x, top, part.height);
        top += part.height + gap;
      }
    }
    return { height: withGaps(heights, gap), draw };
  };

/**
 * Blocks side by side, equally tall unless `centered`. They divide the width by `shares`, in which
 * 'own' leaves a block the width it uses.
 */
export const columns =
  (blocks, { shares = blocks.map(() => 1), gap = 6, centered } = {}) =>
  (sheet, width) => {
    const own = blocks.map((block, at) => (shares[at] === 'own' ? block(sheet, width).width : 0));
    const perShare = (width - withGaps(own, gap)) / sum(shares.filter(Number.isFinite));
    const widths = own.map((used, at) => (shares[at] === 'own' ? used : shares[at] * perShare));
    const parts = blocks.map((block, at) =>
      block(sheet, shares[at] === 'own' ? width : widths[at]),
    );
    const height = Math.max(...parts.map((part) => part.height));
    function draw(x, y) {
      let left = x;
      parts.forEach((part, at) => {
        if (centered) part.draw(left, y + (height - part.height) / 2, part.height);
        else part.draw(left, y, height);
        left += widths[at] + gap;
      });
    }
    return { height, draw };
  };

/** A block held to a width, whatever room it is given. */
export const sized = (width, block) => (sheet) => ({ ...block(sheet, width), width });

/** A block on a rounded ground. A `snug` one is only as wide as what it holds. */
export const panel =
  (block, { fill, edge = fill, radius = 9, padding: [down, across] = [7, 8], snug }) =>
  (sheet, room) => {
    const inner = block(sheet, room - 2 * across);
    const width = snug ? inner.width + 2 * across : room;
    function draw(x, y, height) {
      sheet.doc.lineWidth(0.8).roundedRect(x, y, width, height, Math.min(radius, height / 2));
      sheet.doc.fillAndStroke(fill, edge);
      inner.draw(x + across, y + down, height - 2 * down);
    }
    return { width, height: inner.height + 2 * down, draw };
  };

/** A block drawn freely from its own top left corner. `place` puts another block inside it. */
export const drawing = (height, paint) => (sheet, width) => ({
  height,
  draw(x, y) {
    function place(block, left, top, room) {
      const part = block(sheet, room);
      part.draw(left, top, part.height);
    }
    paint({ doc: sheet.doc.save().translate(x, y), width, place });
    sheet.doc.restore();
  },
});
