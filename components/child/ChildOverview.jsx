import { CONSULTATION_LABELS } from '@transom/domain/behavior';
import { CONSULTATION_STATUS } from '@/constants/labels';
import { RecommendationCard } from '../behavior/RecommendationCard';
import { useLayout } from '@/hooks/useLayout';
import { Card } from '../Card';
import { Columns } from '../Flow';
import { LinkedNotes } from '../notes/LinkedNotes';
import { Tile } from '../Tile';
import { ActivitiesCard } from './ActivitiesCard';
import { AbsencesCard, BehaviorHistoryCard, TrendsCard } from './BehaviorCards';
import { BomReportsCard } from './BomReportsCard';
import { ConsultationCard } from './ConsultationCard';
import { EarlierYearsCard } from './EarlierYearsCard';
import { BrainScoreCard, ScoreCard, ScoreTiles } from './ScoreCards';

export function ChildOverview({ profile, jumps }) {
  const { student, recommendation } = profile;
  const status = student.consultationStatus;
  const { twoColumns } = useLayout();
  const moreScores = (
    <>
      <BrainScoreCard ref={jumps.place('scores')} profile={profile} />
      <ScoreCard title="Skills" scores={profile.skills} />
      <ScoreCard title="Intelligence areas" scores={profile.areas} />
    </>
  );
  return (
    <Columns>
      <>
        <Card role="region" aria-label="Summary">
          <ScoreTiles student={student} onPress={() => jumps.to('scores')}>
            <Tile
              figure={status === 'none' ? 'No' : CONSULTATION_LABELS[status]}
              caption="consultation"
              tone={CONSULTATION_STATUS[status].tone}
              onPress={() => jumps.to('consultation')}
            />
          </ScoreTiles>
        </Card>
        <ScoreCard title="Executive function" scores={profile.ef} />
        <ActivitiesCard activities={profile.activities} />
        {twoColumns && moreScores}
      </>
      <>
        <TrendsCard trend={profile.trend} />
        <BehaviorHistoryCard studentId={student.id} incidents={profile.incidents} />
        <ConsultationCard ref={jumps.place('consultation')} profile={profile} />
        {recommendation && <RecommendationCard recommendation={recommendation} />}
        {!twoColumns && moreScores}
        <AbsencesCard absences={profile.absences} />
        <BomReportsCard reports={profile.bomReports} />
        <LinkedNotes notes={profile.notes} by="studentId" link={{ studentId: student.id }} />
        {profile.earlierYears.length > 0 && <EarlierYearsCard years={profile.earlierYears} />}
      </>
    </Columns>
  );
}
