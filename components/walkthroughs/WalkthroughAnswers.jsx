import { rateFidelity, ratingsOf, showFoi, TOP_RATING } from '@transom/domain/fidelity';
import { SIGHTING_LABELS } from '@transom/domain/focus';
import { Card } from '../Card';
import { DomainRatings } from '../charts/DomainRatings';
import { Fact } from '../Panel';
import { FidelityTag } from '../Tag';
import { Text } from '../Text';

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
          <Fact
            key={questionId}
            label={text}
            text={answer.trim() || (required ? 'Needs an answer' : 'Not answered')}
          />
        ))}
        {focusStrategy && (
          <Fact
            label={`Focus: ${focusStrategy.title}`}
            text={SIGHTING_LABELS[focusSeen] ?? 'Not answered'}
          />
        )}
      </Card>
    </>
  );
}
