import {
  isGiven,
  NEEDS_IMPROVEMENT_BELOW,
  SHARP_FALL_POINTS,
  showChangeBetween,
} from '@transom/domain/figures';
import { dotted } from '@transom/domain/text';
import { CONSULTATION_STATUS } from '@/constants/labels';
import { tone } from '@/constants/theme';
import { capitalized } from '@/utils/words';
import { Card } from '../Card';
import { ChildRow } from '../ChildRow';
import { Stack } from '../Flow';
import { Notice } from '../Panel';
import { Subheading } from '../Subheading';
import { Text } from '../Text';

function scoreStory({ brainScore, previousBrainScore, gap, lowestSkill }) {
  if (!isGiven(brainScore)) return gap;
  const change = isGiven(previousBrainScore) && showChangeBetween(previousBrainScore, brainScore);
  const story = capitalized(
    dotted(change === '0' ? 'no change' : change, lowestSkill && `lowest in ${lowestSkill}`),
  );
  return [story, gap].filter(Boolean).join('\n');
}

function SupportList({ title, rows }) {
  if (rows.length === 0) return null;
  return (
    <Stack role="group" aria-label={title ?? `Below ${NEEDS_IMPROVEMENT_BELOW}`}>
      {title && <Subheading title={title} count={rows.length} tone="amber" />}
      {rows.map((child) => {
        const consultation = CONSULTATION_STATUS[child.consultationStatus];
        return (
          <ChildRow
            key={child.id}
            child={child}
            score={child.brainScore}
            scoreNote={child.gap && child.scorePeriod}
            note={scoreStory(child)}
          >
            {consultation.label && (
              <Text kind="smallLabel" color={tone[consultation.tone].text}>
                {consultation.label}
              </Text>
            )}
          </ChildRow>
        );
      })}
    </Stack>
  );
}

export function SupportCard({
  profile: { needsImprovement, fellSharply, noScore, scoredCount },
  ref,
}) {
  return (
    <Card
      ref={ref}
      title="Needs improvement"
      aside={`Brain score below ${NEEDS_IMPROVEMENT_BELOW}`}
    >
      {scoredCount === 0 ? (
        <Text kind="quiet">
          Nobody assessed yet. Children who score below {NEEDS_IMPROVEMENT_BELOW} will be listed
          here.
        </Text>
      ) : (
        <>
          {needsImprovement.length === 0 && (
            <Notice
              tone="green"
              icon="checkmark-circle"
              text={`No child with a score is below ${NEEDS_IMPROVEMENT_BELOW}.`}
            />
          )}
          <SupportList rows={needsImprovement} />
          <SupportList title={`Fell ${SHARP_FALL_POINTS} or more points`} rows={fellSharply} />
          <SupportList title="No score yet" rows={noScore} />
          <Text kind="small">
            Each child’s latest score, and its change since their score before.
          </Text>
        </>
      )}
    </Card>
  );
}
