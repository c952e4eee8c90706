import { rateFidelity, ratingsOf, showFoi, TOP_RATING } from '@transom/domain/fidelity';
import { SIGHTING_LABELS } from '@transom/domain/focus';
import { Card } from '../Card';
import { DomainRatings } from '../charts/DomainRatings';
import { Stack } from '../Flow';
import { Fact } from '../Panel';
import { FidelityTag, Tag, Tags } from '../Tag';
import { Text } from '../Text';

function Answer({ question, answer, required }) {
  if (answer) return <Fact label={question} text={answer} />;
  return (
    <Stack gap="xs">
      <Text kind="small">{question}</Text>
      <Tags>
        {required ? (
          <Tag tone="red" icon="alert-circle" text="Needs an answer" />
        ) : (
          <Tag tone="plain" text="Not answered" />
        )}
      </Tags>
    </Stack>
  );
}

/** Both parts of a walkthrough, submitted or still a draft. */
export function WalkthroughAnswers({
  walkthrough: { partA, partB, stage, focusStrategy, focusSeen },
}) {
  const ratings = ratingsOf(partA);
  const fidelity = !ratings.includes(null) && rateFidelity(ratings);
  return (
    <>
      <Card title="Part A · Ratings" aside={fidelity && <FidelityTag level={fidelity.level} />}>
        <DomainRatings partA={partA} />
        {fidelity && (
          <Text kind="small">
            Mean {showFoi(fidelity.mean)} of {TOP_RATING}
          </Text>
        )}
      </Card>
      <Card title="Part B · Questions" aside={`Stage ${stage}`}>
        {partB.map(({ questionId, text, required, answer }) => (
          <Answer key={questionId} question={text} answer={answer.trim()} required={required} />
        ))}
        {focusStrategy && (
          <Answer question={`Focus: ${focusStrategy.title}`} answer={SIGHTING_LABELS[focusSeen]} />
        )}
      </Card>
    </>
  );
}
