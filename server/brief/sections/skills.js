import {
  AMBER_FROM,
  bandOf,
  GREEN_FROM,
  isGiven,
  showChange,
  showScore,
} from '@transom/domain/figures';
import { NO_SKILLS } from '@transom/domain/profile/wording';
import { drawing } from '../page/blocks.js';
import { COLOR, TONE, TYPE } from '../page/look.js';
import { card, moreInApp } from '../page/parts.js';
import { text } from '../page/text.js';

const MOST_SKILLS = 14;
const USUAL_HEIGHT = 102;
const FIGURE_WIDTH = 27;
const BAND_EDGES = [AMBER_FROM, GREEN_FROM];

const nameOf = ({ skill }) => text(skill, { ...TYPE.body, lines: 1 });
const figure = (words, style) => text(words, { ...style, align: 'right', lines: 1 });

/** The dashed band edges and the printed values carry the chart where there is no color. */
const bars = (skills) => (sheet, width) => {
  const step = Math.min(26, Math.max(12, USUAL_HEIGHT / skills.length));
  const thickness = Math.min(9, step * 0.55);
  const bottom = step * skills.length;
  const nameRoom = width * 0.42;
  const left = Math.max(...skills.map((skill) => nameOf(skill)(sheet, nameRoom).width)) + 8;
  const lengthOf = (score) => ((width - left - 2 * FIGURE_WIDTH) * score) / 100;

  function paint({ doc, place }) {
    skills.forEach((skill, row) => {
      const { value, change } = skill;
      const middle = step * (row + 0.5);
      const bar = (length) =>
        doc.roundedRect(
          left,
          middle - thickness / 2,
          length,
          thickness,
          Math.min(length, thickness) / 2,
        );
      bar(lengthOf(100)).lineWidth(0.4).fillAndStroke(COLOR.row, COLOR.edge);
      if (value > 0) bar(lengthOf(value)).fill(TONE[bandOf(value)].fill);

      const top = middle - 6;
      place(nameOf(skill), 0, top, nameRoom);
      place(figure(showScore(value), TYPE.strong), width - 2 * FIGURE_WIDTH, top, FIGURE_WIDTH);
      if (!isGiven(change)) return;
      place(figure(showChange(change), TYPE.quiet), width - FIGURE_WIDTH, top, FIGURE_WIDTH);
    });
    for (const score of [0, ...BAND_EDGES, 100]) {
      const x = left + lengthOf(score);
      place(text(score, { ...TYPE.small, align: 'center' }), x - 10, bottom + 2, 20);
      if (!BAND_EDGES.includes(score)) continue;
      doc.lineWidth(0.6).dash(2, { space: 2 }).moveTo(x, 0).lineTo(x, bottom).stroke(COLOR.muted);
    }
  }
  return drawing(bottom + 12, paint)(sheet, width);
};

export function skillsCard({ skillScores, compared: { from, to } }) {
  const title = 'Skill development';
  if (skillScores.length === 0) return card(title, null, [text(NO_SKILLS, TYPE.quiet)]);
  return card(title, `${to.name} mean${from ? `, change since ${from.name}` : ''}`, [
    bars(skillScores.slice(0, MOST_SKILLS)),
    moreInApp(skillScores.length - MOST_SKILLS),
  ]);
}
