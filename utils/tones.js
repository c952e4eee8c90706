import { bandOf, isGiven, needsImprovement } from '@transom/domain/figures';

/** A brain score is red wherever the child is listed as needing improvement. */
export function brainScoreTone(score) {
  if (!isGiven(score)) return 'plain';
  return needsImprovement(score) ? 'red' : bandOf(score);
}
