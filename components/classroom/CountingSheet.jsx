import { showPointsBetween, showRate, showScore } from '@transom/domain/figures';
import { countedChildren } from '@transom/domain/text';
import { Panel } from '../Panel';
import { ChildRows } from '../sheets/ChildrenSheet';
import { Sheet } from '../sheets/Sheet';
import { Steps } from '../Steps';
import { Subheading } from '../Subheading';
import { Text } from '../Text';

const IN_GENERAL = [
  'Take the children on today’s roster who have a validated brain score in both periods, both from this room.',
  'Find their mean score in each period.',
  'Divide the change by the first mean. As a percentage, that is the growth rate.',
];

const withFigures = ({ matched, from, to, fromMean, toMean, rate }) => [
  `Take the ${countedChildren(matched)} on today’s roster with a validated brain score in both ${from.name} and ${to.name}, both from this room.`,
  `Their mean went from ${showScore(fromMean)} to ${showScore(toMean)}: ${showPointsBetween(fromMean, toMean)}.`,
  rate === null
    ? 'The first mean is 0, so there is no rate to give.'
    : `That change divided by the ${from.name} mean, before rounding, is the growth rate: ${showRate(rate)}.`,
];

export function CountingSheet({ profile: { growth, unmatched }, onClose }) {
  const leftOut = growth?.leftOut ?? unmatched;
  return (
    <Sheet title="How it’s counted" onClose={onClose}>
      <Panel tone="purple">
        <Steps steps={growth ? withFigures(growth) : IN_GENERAL} />
      </Panel>
      <Text kind="quiet">
        Comparing the same children keeps arrivals and departures from looking like growth. A
        missing score is never counted as zero.
      </Text>
      {leftOut.length > 0 && (
        <>
          <Subheading title="Left out" count={leftOut.length} />
          <ChildRows rows={leftOut.map((child) => ({ child, note: child.reason }))} />
        </>
      )}
      {growth && leftOut.length === 0 && (
        <Text kind="label">Nobody on the roster was left out.</Text>
      )}
    </Sheet>
  );
}
