import { isGiven, mean } from '../figures.js';
import { named, scoreNames, usableScore } from '../scores.js';
import { compareText } from '../text.js';
import { matchedPairs } from './comparison.js';

/**
 * The room's mean for each name in `group` in the later period, lowest first. `scores` and
 * `earlierScores` hold one entry per child, in the roster's order.
 */
export function roomMeasures(children, comparison, group) {
  return scoreNames(children, group)
    .map((name) => {
      const pick = named(group, name);
      const scores = children.map((child) => usableScore(child, comparison.to, pick));
      const given = scores.filter(isGiven);
      const pairs = matchedPairs(children, comparison, pick);
      return {
        name,
        value: mean(given),
        count: given.length,
        change: mean(pairs.map(({ from, to }) => to - from)),
        changeCount: pairs.length,
        scores,
        earlierScores: children.map((child) => usableScore(child, comparison.from, pick)),
      };
    })
    .filter(({ count }) => count > 0)
    .sort((a, b) => a.value - b.value || compareText(a.name, b.name));
}

/** The children behind a measure, lowest first. Ties keep the roster's order, which is by name. */
export const childrenByMeasure = (children, { scores, earlierScores }) =>
  children
    .map((child, index) => ({ child, score: scores[index], earlier: earlierScores[index] }))
    .filter(({ score }) => isGiven(score))
    .sort((a, b) => a.score - b.score);
