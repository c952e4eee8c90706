import { NO_SKILLS } from '@transom/domain/profile/wording';
import { useState } from 'react';
import { Card } from '../Card';
import { ScoreBars } from '../charts/ScoreBars';
import { SkiaShapes } from '../charts/SkiaShapes';
import { ChildRows } from '../sheets/ChildrenSheet';
import { Sheet } from '../sheets/Sheet';
import { Subheading } from '../Subheading';
import { Text } from '../Text';
import { asBar, describeMeasure, measureRows } from './measures';
import { Strategy } from './StrategiesCard';

export function SkillsCard({ profile }) {
  const { skillScores, compared } = profile;
  const [openName, setOpenName] = useState(null);
  const opened = skillScores.find(({ name }) => name === openName);
  if (skillScores.length === 0) {
    return (
      <Card title="Skill development">
        <Text kind="quiet">{NO_SKILLS}</Text>
      </Card>
    );
  }
  return (
    <Card title="Skill development" aside={compared.to.name}>
      <ScoreBars bars={skillScores.map(asBar)} Drawing={SkiaShapes} onPress={setOpenName} />
      <Text kind="small">
        Room means{compared.from && `, with the change since ${compared.from.name}`}. Tap a skill
        for its children and strategies.
      </Text>
      {opened && (
        <Sheet
          title={opened.name}
          subtitle={describeMeasure(profile, opened)}
          onClose={() => setOpenName(null)}
        >
          <Subheading title="Strategies" />
          {opened.strategies.map((strategy) => (
            <Strategy key={strategy.title} strategy={strategy} profile={profile} />
          ))}
          <Subheading title="Children, lowest first" count={opened.count} />
          <ChildRows rows={measureRows(profile, opened)} />
        </Sheet>
      )}
    </Card>
  );
}
