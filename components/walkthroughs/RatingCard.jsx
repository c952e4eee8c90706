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
      aside={
        <TextButton
          snug
          title={RATING_LABELS[rating] ?? 'Rating guide'}
          icon="information-circle-outline"
          onPress={() => open(guide)}
        />
      }
      style={styles.card}
    >
      {problem ? <Problem text={problem} /> : <Text kind="small">{asks}</Text>}
      <Line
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
            </Tap>
          );
        })}
      </Line>
      {sheet}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 10, paddingBottom: space.md },
  ratings: { marginTop: 6 },
  rating: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.row,
    backgroundColor: color.row,
  },
  chosen: { backgroundColor: color.purple },
});
