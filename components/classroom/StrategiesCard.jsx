import { STRATEGY_KIND_LABELS } from '@transom/domain/profile/strategies';
import { firstNames, NO_STRATEGIES } from '@transom/domain/profile/wording';
import { dotted, listed } from '@transom/domain/text';
import { useViewer } from '@/contexts/ViewerContext';
import { useSheet } from '@/hooks/useSheet';
import { TextButton } from '../Button';
import { Card } from '../Card';
import { Line, Stack } from '../Flow';
import { Foldout } from '../Foldout';
import { Fact } from '../Panel';
import { Steps } from '../Steps';
import { Tag } from '../Tag';
import { Text } from '../Text';
import { FocusSheet } from './FocusSheet';

export function StrategyBody({ strategy, group, children }) {
  const { steps, lookFor, minutes, frequency, source } = strategy;
  return (
    <>
      <Fact label="With" text={group} />
      <Steps steps={steps} />
      <Fact label="What to look for" text={lookFor} />
      <Line wraps spread gap="md">
        <Text kind="small">{dotted(minutes && `${minutes} min`, frequency, source)}</Text>
        {children}
      </Line>
    </>
  );
}

export function Strategy({ strategy, profile, startsOpen }) {
  const { isPrincipal } = useViewer();
  const [sheet, open] = useSheet();
  const { title, kind, topic, studentIds } = strategy;
  const group = studentIds.map((id) => profile.children.find((child) => child.id === id));
  const isFocus = profile.focus?.strategy.title === title && profile.focus.strategy.topic === topic;
  return (
    <Foldout
      title={title}
      subtitle={dotted(STRATEGY_KIND_LABELS[kind], firstNames(group, profile.children, 4) || topic)}
      openTag={<Tag text={STRATEGY_KIND_LABELS[kind]} />}
      openTone="highlight"
      startsOpen={startsOpen}
    >
      <Text kind="small">{strategy.why}</Text>
      <StrategyBody strategy={strategy} group={listed(group.map(({ displayName }) => displayName))}>
        {isFocus && <Tag icon="locate" text="This is the focus" />}
        {/* A focus starts from the room's latest figures, not from a pair picked to look back. */}
        {!isFocus && isPrincipal && !profile.compared.chosen && (
          <TextButton
            snug
            needsConnection
            title="Make this the focus"
            onPress={() => open(<FocusSheet strategy={strategy} profile={profile} />)}
          />
        )}
      </StrategyBody>
      {sheet}
    </Foldout>
  );
}

export function StrategiesCard({ profile, ref }) {
  const { strategies } = profile;
  const firstWithSteps = strategies.find(({ steps }) => steps.length > 0);
  return (
    <Card ref={ref} title="Recommended strategies">
      <Stack>
        {strategies.map((strategy) => (
          <Strategy
            key={strategy.title}
            strategy={strategy}
            profile={profile}
            startsOpen={strategy === firstWithSteps}
          />
        ))}
        {strategies.length === 0 && <Text kind="quiet">{NO_STRATEGIES}</Text>}
      </Stack>
    </Card>
  );
}
