import { bandOf, isGiven, showChange, showChangeBetween, showScore } from '@transom/domain/figures';
import { childrenByMeasure } from '@transom/domain/profile/measures';
import { countedChildren, dotted } from '@transom/domain/text';

// A measure is a room's skill, EF domain or intelligence area.

export const asBar = ({ name, value, change }) => ({
  name,
  value,
  change: isGiven(change) ? showChange(change) : null,
});

export const describeMeasure = ({ compared }, { value, count, change, changeCount }) =>
  dotted(
    `${compared.to.name} mean ${showScore(value)}, ${countedChildren(count)}`,
    isGiven(change) && `${showChange(change)} for the ${changeCount} with both scores`,
  );

export const measureRows = ({ children, compared }, measure) =>
  childrenByMeasure(children, measure).map(({ child, score, earlier }) => ({
    child,
    score,
    tone: bandOf(score),
    note: isGiven(earlier) && `${showChangeBetween(earlier, score)} since ${compared.from.name}`,
  }));
