import { RATING_LABELS } from '@transom/domain/fidelity';
import { STARTER_SOURCE } from '@transom/domain/library';
import { RATING_GUIDE } from '@transom/domain/ratingGuide';
import { StyleSheet } from 'react-native';
import { color, radius, space } from '@/constants/theme';
import { useSheet } from '@/hooks/useSheet';
import { TextButton } from '../Button';
import { Card } from '../Card';
import { Line } from '../Flow';
import { Problem } from '../forms/Field';
import { ChoiceSheet } from '../sheets/ChoiceSheet';
import { Tap } from '../Tap';
import { Text } from '../Text';

const SHORT_LABELS = ['Not in place', 'Beginning', 'Mostly', 'Fully'];

export function RatingCard({ domain, rating, problem, onRate, ref }) {
  const [sheet, open] = useSheet();
  const { asks, ratings: meanings } = RATING_GUIDE[domain];
  const options = RATING_LABELS.map((label, value) => ({
    value,
    label: `${value} · ${label}`,
    about: meanings[value],
  }));
  const guide = (
    <ChoiceSheet
      title={domain}
      subtitle={`${asks} · ${STARTER_SOURCE}`}
      options={options}
      value={rating}
      onChoose={({ value }) => onRate(domain, value)}
    />
  );

  return (
    <Card
      ref={ref}
      title={domain}
      wrong={problem}
      aside={<TextButton snug title="Rating guide" onPress={() => open(guide)} />}
      style={styles.card}
    >
      <Text>{asks}</Text>
      <Line
        gap="xs"
        role="radiogroup"
        aria-label={domain}
        aria-invalid={Boolean(problem)}
        style={styles.ratings}
      >
        {options.map(({ value, label }) => {
          const chosen = value === rating;
          return (
            <Tap
              key={value}
              role="radio"
              aria-checked={chosen}
              label={label}
              onPress={() => onRate(domain, value)}
              style={[styles.rating, chosen && styles.chosen]}
            >
              <Text kind="cardTitle" color={chosen ? color.white : color.ink}>
                {value}
              </Text>
              <Text
                kind="tiny"
                centered
                color={chosen ? color.white : color.muted}
                maxFontSizeMultiplier={1.1}
              >
                {SHORT_LABELS[value]}
              </Text>
            </Tap>
          );
        })}
      </Line>
      {meanings[rating] && <Text kind="small">{meanings[rating]}</Text>}
      <Problem text={problem} />
      {sheet}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  ratings: { alignItems: 'stretch' },
  rating: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: space.sm,
    paddingHorizontal: 2,
    borderRadius: radius.row,
    backgroundColor: color.row,
  },
  chosen: { backgroundColor: color.purple },
});
