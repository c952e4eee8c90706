import Papa from 'papaparse';

function readTable(text) {
  const trim = (cell) => cell.trim();
  const options = { delimiter: '|', header: true, transformHeader: trim, transform: trim };
  return Papa.parse(text.trim(), options).data;
}

const words = (cell) => cell.split(/\s+/);
const numbers = (cell) => words(cell).map((word) => (word === '--' ? null : Number(word)));

/**
 * Joins two tables by room name.
 *
 * `rooms`: `grades` (the room's own first), `stages` (in the order reached this year), `fidelity`
 * (the stored level) and `size` (today's roster, featured children included).
 *
 * `stories`: `means` (roughly, the brain score in each round so far; -- for a round not taken),
 * `weakest` and `gap` (the lowest skill, and its points below the brain score) and `percentIn`
 * (how much of the open round is done).
 */
export function readRooms({ rooms, stories, strategies = {} }) {
  const storyOf = new Map(readTable(stories).map((story) => [story.name, story]));
  return readTable(rooms).map((room) => {
    const story = storyOf.get(room.name);
    return {
      ...room,
      grades: words(room.grades),
      stages: numbers(room.stages),
      size: Number(room.size),
      means: numbers(story.means),
      weakest: story.weakest,
      gap: Number(story.gap),
      percentIn: Number(story.percentIn),
      strategies: strategies[room.name] ?? [],
    };
  });
}

/**
 * Children whose story is not left to chance: `scores` (the exact brain score in each round),
 * `openRound` (that result's validation, unless validated), `event` (joined, arrived, moved or
 * left) and `from` (the room before a move).
 */
export const readFeaturedChildren = (text) =>
  readTable(text).map((child) => ({ ...child, scores: numbers(child.scores) }));
