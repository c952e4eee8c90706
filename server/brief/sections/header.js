import { gradeLabel } from '@transom/domain/classrooms';
import { PANES } from '@transom/domain/palette';
import { countedChildren, dotted } from '@transom/domain/text';
import moment from 'moment';
import { columns, drawing } from '../page/blocks.js';
import { COLOR, TONE, TYPE } from '../page/look.js';
import { pill } from '../page/parts.js';
import { text } from '../page/text.js';

const HEIGHT = 70;
const INSET = 16;
const BRAND_WIDTH = 112;
const BADGE_ROOM = 56;

/** The four-pane window over a door, standing on (x, y). */
function drawFan(doc, x, y, radius) {
  const turn = Math.PI / PANES.length;
  const onRim = (edge) =>
    `${x - radius * Math.cos(edge * turn)} ${y - radius * Math.sin(edge * turn)}`;
  doc.lineWidth(radius / 10).lineJoin('round');
  PANES.forEach((fill, pane) => {
    doc.path(`M${x} ${y} L${onRim(pane)} A${radius} ${radius} 0 0 1 ${onRim(pane + 1)} Z`);
    doc.fillAndStroke(fill, COLOR.deepPurple);
  });
  const hub = radius * 0.3;
  doc.path(`M${x - hub} ${y} A${hub} ${hub} 0 0 1 ${x + hub} ${y} Z`).fill(COLOR.deepPurple);
}

const line = (words, style) => text(words, { ...style, color: COLOR.white, lines: 1 });

export const header = ({ classroom, children, schoolName, today }) =>
  drawing(HEIGHT, ({ doc, width, place }) => {
    const brandLeft = width - BRAND_WIDTH;
    const outline = () => doc.roundedRect(0, 0, width, HEIGHT, 16);
    outline().fill(COLOR.plum);
    outline().clip();
    doc.ellipse(width - 36, 18, 88, 76).fill(COLOR.deepPlum);
    drawFan(doc, brandLeft + BRAND_WIDTH / 2, 39, 27);
    place(line('Transom', { ...TYPE.heading, align: 'center' }), brandLeft, 44, BRAND_WIDTH);

    const { name, programModel, grade, teacherName, journeyStage } = classroom;
    const room = brandLeft - 2 * INSET;
    const about = dotted('Classroom brief', moment(today).format('MMMM D, YYYY'), schoolName);
    const roomName = (sheet) => line(name, TYPE.figure)(sheet, room - BADGE_ROOM);
    const title = columns([roomName, pill(programModel, TONE.purple)], {
      shares: ['own', 'own'],
      gap: 8,
      centered: true,
    });
    const size = countedChildren(children.length);
    const facts = dotted(gradeLabel(grade), teacherName, size, `Stage ${journeyStage}`);
    place(line(about, TYPE.label), INSET, 9, room);
    place(title, INSET, 22, room);
    place(line(facts, { size: 10 }), INSET, 49, room);
  });
