import { NOT_RATED } from '@transom/domain/fidelity';
import { NEEDS_IMPROVEMENT_BELOW } from '@transom/domain/figures';
import { growthHeadline } from '@transom/domain/profile/wording';
import { FOI_TONE, growthTone } from '@/constants/theme';
import { Card } from '../Card';
import { Text } from '../Text';
import { Tile, Tiles } from '../Tile';
import { NextSteps } from './NextSteps';

function growthTile({ growth, growthState }) {
  if (!growth)
    return growthState === 'baseline'
      ? { figure: 'Baseline', caption: 'recorded' }
      : { figure: 'Not yet', caption: 'growth rate', tone: 'plain' };
  return {
    figure: growthHeadline(growth).figure,
    caption: growth.rate === null ? 'growth' : 'growth rate',
    tone: growthTone(growth.points),
  };
}

function supportTile({ needsImprovement: { length }, scoredCount, children }) {
  if (scoredCount === 0)
    return { figure: `0 of ${children.length}`, caption: 'have a score', tone: 'plain' };
  return {
    figure: `${length} of ${scoredCount}`,
    caption: `below ${NEEDS_IMPROVEMENT_BELOW}`,
    tone: length ? 'red' : 'green',
  };
}

export function SummaryCard({ profile, onJump }) {
  const { level } = profile.foi;
  return (
    <Card role="region" aria-label="Summary" tight>
      <Text kind="lead">{profile.summary}</Text>
      <Tiles>
        <Tile {...growthTile(profile)} onPress={() => onJump('growth')} />
        <Tile {...supportTile(profile)} onPress={() => onJump('support')} />
        <Tile
          figure={level ?? NOT_RATED}
          caption="Fidelity"
          tone={FOI_TONE[level] ?? 'plain'}
          onPress={() => onJump('fidelity')}
        />
      </Tiles>
      <NextSteps profile={profile} onJump={onJump} />
    </Card>
  );
}
