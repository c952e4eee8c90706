import { useDeferredValue } from 'react';
import { useLayout } from '@/hooks/useLayout';
import { Columns } from '../Flow';
import { Blank } from '../states/Blank';
import { AssessmentsCard } from './AssessmentsCard';
import { BehaviorInsightsCard, IncidentsCard } from './BehaviorCards';
import { BomCard } from './BomCard';
import { FidelityCard } from './FidelityCard';
import { FocusCard } from './FocusCard';
import { GrowthCard } from './GrowthCard';
import { AreasCard, EfCard } from './MeasureCards';
import { RosterCard } from './RosterCard';
import { SkillsCard } from './SkillsCard';
import { StrategiesCard } from './StrategiesCard';
import { SummaryCard } from './SummaryCard';
import { SupportCard } from './SupportCard';

function EmptyRoom({ profile }) {
  return (
    <Columns>
      <Blank
        icon="people"
        title="No children yet"
        text="Growth, skills and strategies appear once your school office imports this room’s children and their results."
      />
      <>
        {profile.focus && <FocusCard profile={profile} />}
        {profile.strategies.length > 0 && <StrategiesCard profile={profile} />}
        <FidelityCard profile={profile} />
      </>
    </Columns>
  );
}

export function RoomOverview({ profile, jumps, onChoosePeriods }) {
  const { twoColumns } = useLayout();
  // The headline figures are drawn first, and the rest a moment later.
  const whole = useDeferredValue(true, false);
  if (profile.growthState === 'noChildren') return <EmptyRoom profile={profile} />;

  const fidelity = whole && <FidelityCard ref={jumps.place('fidelity')} profile={profile} />;
  const lowerSections = whole && (
    <>
      <AssessmentsCard profile={profile} />
      <EfCard profile={profile} />
      <AreasCard profile={profile} />
      <BomCard profile={profile} />
      <IncidentsCard profile={profile} />
      <BehaviorInsightsCard profile={profile} />
    </>
  );
  return (
    <Columns>
      <>
        <SummaryCard profile={profile} onJump={jumps.to} />
        {profile.focus && <FocusCard profile={profile} />}
        <GrowthCard
          ref={jumps.place('growth')}
          profile={profile}
          onChoosePeriods={onChoosePeriods}
        />
        <SkillsCard profile={profile} />
        {twoColumns && fidelity}
        {twoColumns && lowerSections}
      </>
      <>
        {(whole || twoColumns) && (
          <StrategiesCard ref={jumps.place('strategies')} profile={profile} />
        )}
        {(whole || twoColumns) && <SupportCard ref={jumps.place('support')} profile={profile} />}
        {!twoColumns && fidelity}
        {whole && <RosterCard profile={profile} />}
        {!twoColumns && lowerSections}
      </>
    </Columns>
  );
}
