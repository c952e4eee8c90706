import { StyleSheet } from 'react-native';
import { color, radius, space } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import { Line } from './Flow';
import { Tap } from './Tap';
import { Text } from './Text';

/** One choice among a few. `options` are `{ value, label, short }`, or words that are their own value. */
export function Chips({ label, options, value, onChange, onCard }) {
  const { narrow } = useLayout();
  const choices = options.map((option) =>
    option.label ? option : { value: option, label: option },
  );
  return (
    <Line wraps gap={narrow ? 'xs' : 'sm'} role="radiogroup" aria-label={label}>
      {choices.map((choice) => {
        const chosen = choice.value === value;
        return (
          <Tap
            key={choice.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(choice.value)}
            style={[
              styles.chip,
              narrow && styles.narrow,
              onCard && styles.onCard,
              chosen && styles.chosen,
            ]}
          >
            <Text kind="label" color={chosen ? color.white : color.ink}>
              {(narrow && choice.short) || choice.label}
            </Text>
          </Tap>
        );
      })}
    </Line>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: 15,
    paddingVertical: space.xs,
    borderRadius: radius.bar,
    backgroundColor: color.card,
  },
  narrow: { paddingHorizontal: 10 },
  onCard: { backgroundColor: color.row },
  chosen: { backgroundColor: color.plum },
});
