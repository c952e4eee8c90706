import { addDays } from '@transom/domain/calendar';
import { childLeanings, PERSONAS, roomLeanings, shifted, skillScores } from './scores.js';
import { schoolDaysSoFar } from './timeline.js';

const AGE_AT_YEAR_START = { 'Pre-K': 4, K: 5, 1: 6, 2: 7 };
const OPEN_ROUND = 2;
const POINTS_EITHER_SIDE = 17;
const PERCENT = { absent: 2, pending: 5, invalid: 1 };

function openRoundValidation(random) {
  if (random.percentChance(PERCENT.invalid)) return 'invalid';
  return random.percentChance(PERCENT.pending) ? 'pending' : 'validated';
}

/** Spread evenly around the room's means, so that chance can't change the room's story. */
function ordinaryChildren(room, count, { nextName, random }) {
  const standings = Array.from({ length: count }, (_, rank) => (2 * rank + 1) / count - 1);
  return random.shuffled(standings).map((standing, turn) => {
    const pace = random.plusOrMinus(2);
    const scores = room.means.map((mean, round) => {
      const missed =
        round === OPEN_ROUND
          ? (100 * (turn + 1)) / count > room.percentIn
          : random.percentChance(PERCENT.absent);
      if (mean === null || missed) return null;
      const drift = pace * (round - 1) + random.plusOrMinus(2);
      return shifted(mean, standing * POINTS_EITHER_SIDE + drift);
    });
    return { name: nextName(), scores, openRound: openRoundValidation(random) };
  });
}

function birthDateFor(grade, startsOn, random) {
  const daysOld = Math.ceil(AGE_AT_YEAR_START[grade] * 365.25) + random.between(1, 360);
  return addDays(startsOn, -daysOld);
}

/** Everyone whose last room this is, each with their results so far. */
export function childrenOf(room, featured, { timeline, nextName, random }) {
  const ordinaryCount = room.size - featured.filter((child) => child.event !== 'left').length;
  const children = [...featured, ...ordinaryChildren(room, ordinaryCount, { nextName, random })];
  const leaningsOfRoom = roomLeanings(room, random);
  const testDays = timeline.periods.map((period) => schoolDaysSoFar(period, timeline.today));

  const resultsOf = ({ scores, openRound }, leanings) =>
    scores.flatMap((brainScore, round) => {
      if (brainScore === null) return [];
      // A share of the days, since a pick among a varying number could shift every later draw.
      const dayIndex = Math.floor((random.between(0, 99) / 100) * testDays[round].length);
      return {
        period: timeline.periods[round].name,
        date: testDays[round][dayIndex],
        validation: (round === OPEN_ROUND && openRound) || 'validated',
        brainScore,
        skills: skillScores(brainScore, leanings, random),
      };
    });

  return children.map((child, index) => {
    const grade = room.grades[index % room.grades.length];
    const persona = random.pick(PERSONAS);
    return {
      name: child.name,
      event: child.event,
      firstRoomName: child.from || room.name,
      room,
      grade,
      persona,
      birthDate: birthDateFor(grade, timeline.startsOn, random),
      results: resultsOf(child, childLeanings(leaningsOfRoom, persona, random)),
    };
  });
}
