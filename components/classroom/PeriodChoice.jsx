import { countedChildren } from '@transom/domain/text';
import { useSheet } from '@/hooks/useSheet';
import { TextButton } from '../Button';
import { ChoiceSheet } from '../sheets/ChoiceSheet';

const span = (from, to) => `${from.name} to ${to.name}`;
const AUTOMATIC = {
  value: null,
  label: 'Automatic',
  about: 'The first and last periods in which half the room has a score',
  pair: null,
};

/** Offers every pair of periods in which the room has scores. */
export function PeriodChoice({ profile: { line, compared }, onChoose }) {
  const [sheet, open] = useSheet();
  const scored = line.filter((period) => period.scored > 0);
  const pairs = scored.flatMap((from, index) =>
    scored.slice(index + 1).map((to) => ({
      value: span(from, to),
      label: span(from, to),
      about: `${countedChildren(from.scored)} scored, then ${to.scored}`,
      pair: { from: from.id, to: to.id },
    })),
  );
  if (pairs.length === 0) return null;

  const shown = compared.from ? span(compared.from, compared.to) : 'Compare periods';
  const choices = (
    <ChoiceSheet
      title="Periods to compare"
      options={[AUTOMATIC, ...pairs]}
      value={compared.chosen ? shown : null}
      onChoose={({ pair }) => onChoose(pair)}
    />
  );
  return (
    <>
      <TextButton snug title={shown} icon="chevron-down" onPress={() => open(choices)} />
      {sheet}
    </>
  );
}
