// Drawings that stand in for classroom photos, 1200 by 900, back to front.

const box = (color, left, top, width, height, radius = 12) => ({
  color,
  left,
  top,
  width,
  height,
  radius,
});
const disc = (color, x, y, radius) =>
  box(color, x - radius, y - radius, 2 * radius, 2 * radius, radius);

const pinnedCard = (left, dots) => [
  box('#B08A58', left + 10, 162, 440, 600, 30),
  box('#FFFDF7', left, 150, 440, 600, 30),
  disc('#C8433B', left + 220, 156, 20),
  ...dots.map((offset) => disc('#3B3548', left + 220 + offset, 250, 22)),
];

/** Two direction cards on a cork board: books in the bin, then sit on the rug. */
export const DIRECTION_CARDS = {
  background: '#8A6238',
  boxes: [
    box('#D2AC78', 30, 30, 1140, 840),
    ...pinnedCard(120, [0]),
    box('#C8433B', 220, 370, 56, 200, 8),
    box('#F2B544', 282, 340, 56, 230, 8),
    box('#4C9F70', 344, 390, 56, 180, 8),
    box('#7752CC', 406, 355, 56, 215, 8),
    box('#3F87C5', 185, 500, 310, 180, 26),
    box('#FFFDF7', 290, 540, 100, 28, 14),
    ...pinnedCard(640, [-32, 32]),
    box('#A44076', 680, 570, 360, 110, 55),
    box('#E3C8E3', 715, 590, 290, 70, 35),
    box('#4C9F70', 800, 450, 120, 170, 50),
    box('#3B5BA5', 765, 580, 190, 56, 28),
    disc('#B9794C', 860, 400, 56),
  ],
};

const plate = (x, y, color, dots) => [
  disc('#5E8F8A', x + 8, y + 12, 190),
  disc('#FFFFFF', x, y, 190),
  disc('#F1EEE6', x, y, 152),
  ...dots.map(([across, down]) => disc(color, x + across, y + down, 25)),
];

/** Paper plates with four, five and six dots, each in two clusters. */
export const DOT_PLATES = {
  background: '#7FB5AE',
  // prettier-ignore
  boxes: [
    ...plate(280, 270, '#C8433B', [[-70, -32], [-70, 32], [70, -32], [70, 32]]),
    ...plate(920, 270, '#3B5BA5', [[-92, 28], [-28, 28], [-60, -28], [78, -32], [78, 32]]),
    ...plate(600, 640, '#7752CC', [[-64, -56], [0, -56], [64, -56], [-64, 56], [0, 56], [64, 56]]),
  ],
};
