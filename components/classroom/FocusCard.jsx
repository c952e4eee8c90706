import { RATING_LABELS } from '@transom/domain/fidelity';
import {
  describeBeforeAndAfter,
  describeSightings,
  focusCaution,
  focusMeasure,
  isReviewDue,
  showFocusFigure,
} from '@transom/domain/focus';
import { dotted } from '@transom/domain/text';
import { ROUTES } from '@/config/routes';
import { useViewer } from '@/contexts/ViewerContext';
import { useAction } from '@/hooks/useAction';
import { useSchoolClock } from '@/hooks/useSchoolClock';
import { AskFirst } from '../AskFirst';
import { Card } from '../Card';
import { Line } from '../Flow';
import { Foldout } from '../Foldout';
import { Tag } from '../Tag';
import { Text } from '../Text';
import { Tile, Tiles } from '../Tile';
import { StrategyBody } from './StrategiesCard';

function BeforeAndAfter({ strategy, baseline, after }) {
  const { date } = useSchoolClock();
  const taken = (figure) => figure.period ?? date(figure.date);
  const shown = (figure) =>
    strategy.kind === 'practice' ? RATING_LABELS[figure.value] : showFocusFigure(strategy, figure);
  const caution = focusCaution({ strategy, after });
  if (!after) {
    return (
      <Text kind="quiet">
        {describeBeforeAndAfter({ strategy, baseline }, date)} {caution}
      </Text>
    );
  }
  return (
    <>
      <Tiles>
        <Tile tone="plain" figure={shown(baseline)} caption={`Before · ${taken(baseline)}`} />
        <Tile figure={shown(after)} caption={`After · ${taken(after)}`} />
      </Tiles>
      <Text kind="small">
        {focusMeasure(strategy)} before and after. {caution}
      </Text>
    </>
  );
}

export function FocusCard({ profile: { focus } }) {
  const { isPrincipal } = useViewer();
  const { today, date } = useSchoolClock();
  const { id, strategy, baseline, reviewOn, startedOn, sightings } = focus;
  const end = useAction({ path: ROUTES.focuses.one(id, 'end'), done: 'Focus ended.' });
  const review = isReviewDue(reviewOn, today) ? (
    <Tag tone="red" icon="flag" text={`Review due ${date(reviewOn)}`} />
  ) : (
    <Tag text={`Review ${date(reviewOn)}`} />
  );
  return (
    <Card title="Focus" aside={review}>
      <Foldout
        tone="highlight"
        title={strategy.title}
        subtitle={dotted(strategy.topic, `since ${date(startedOn)}`)}
      >
        <StrategyBody strategy={strategy} />
      </Foldout>
      {baseline && <BeforeAndAfter {...focus} />}
      <Line gap="md">
        <Text kind="smallLabel" fills>
          {describeSightings(sightings)}
        </Text>
        {isPrincipal && (
          <AskFirst
            snug
            needsConnection
            title="End focus"
            question="End this focus?"
            warning="It moves to the timeline in the detailed profile."
            onConfirm={end.run}
          />
        )}
      </Line>
    </Card>
  );
}
