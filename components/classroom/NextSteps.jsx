import { firstNames } from '@transom/domain/profile/wording';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import { Line } from '../Flow';
import { Panel } from '../Panel';
import { Text } from '../Text';

function NextStep({ label, text, ...panel }) {
  return (
    <Panel {...panel} style={styles.step}>
      <Text kind="tiny">{label}</Text>
      <Text kind="smallLabel">{text}</Text>
    </Panel>
  );
}

/** What to try and whom to help, on the first screen. Each jumps to its section. */
export function NextSteps({ profile: { strategies, needsImprovement, children }, onJump }) {
  const { twoColumns } = useLayout();
  const strategy = strategies.find(({ kind }) => kind === 'wholeClass') ?? strategies[0];
  if (!strategy && needsImprovement.length === 0) return null;
  return (
    <Line style={styles.steps}>
      {strategy && (
        <NextStep
          tone="highlight"
          label="Try"
          text={strategy.title}
          onPress={() => onJump('strategies')}
        />
      )}
      {needsImprovement.length > 0 && (
        <NextStep
          label="Help first"
          text={firstNames(needsImprovement, children, twoColumns ? 4 : 2)}
          onPress={() => onJump('support')}
        />
      )}
    </Line>
  );
}

const styles = StyleSheet.create({
  steps: { alignItems: 'stretch' },
  step: {
    flexGrow: 1,
    flexShrink: 1,
    gap: 0,
    paddingHorizontal: 10,
    paddingVertical: space.xs + 2,
  },
});
