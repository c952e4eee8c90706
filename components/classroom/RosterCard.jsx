import { gradeLabel } from '@transom/domain/classrooms';
import { isGiven, showAge, showScore } from '@transom/domain/figures';
import { countedChildren, dotted, filterBySearch } from '@transom/domain/text';
import { useState } from 'react';
import { capitalized } from '@/utils/words';
import { TextButton } from '../Button';
import { Card } from '../Card';
import { ChildRow } from '../ChildRow';
import { ChoiceButton } from '../ChoiceButton';
import { Stack } from '../Flow';
import { SearchField } from '../forms/SearchField';
import { Subheading } from '../Subheading';
import { Text } from '../Text';

export const describeGroup = ({ meanScore, lowestSkill }) =>
  capitalized(
    dotted(
      isGiven(meanScore) && `mean brain score ${showScore(meanScore)}`,
      lowestSkill && `lowest in ${lowestSkill}`,
    ),
  );

const MOST_UNFOLDED = 10;
const SHOWN_WHEN_FOLDED = 5;

function Group({ group, members, mixedGrades }) {
  const [unfolded, setUnfolded] = useState(false);
  const folded = !unfolded && members.length > MOST_UNFOLDED;
  const { length: size } = group.studentIds;
  const about = size ? describeGroup(group) : 'No children.';
  return (
    <Stack role="group" aria-label={group.name}>
      <Stack gap="none">
        <Subheading
          title={group.name}
          count={members.length < size ? `${members.length} of ${size}` : size}
        />
        {about ? <Text kind="small">{about}</Text> : null}
      </Stack>
      {members.slice(0, folded ? SHOWN_WHEN_FOLDED : undefined).map((child) => (
        <ChildRow
          key={child.id}
          child={child}
          score={child.brainScore}
          note={dotted(
            mixedGrades && gradeLabel(child.grade),
            isGiven(child.neuroAge) && `Neurocognitive age ${showAge(child.neuroAge)}`,
            !isGiven(child.brainScore) && 'No score yet',
          )}
        />
      ))}
      {folded && (
        <TextButton
          title={`Show all ${members.length}`}
          icon="chevron-down"
          onPress={() => setUnfolded(true)}
        />
      )}
    </Stack>
  );
}

export function RosterCard({ profile: { children, groups, classroom } }) {
  const [search, setSearch] = useState('');
  const [grade, setGrade] = useState(null);
  const grades = [
    ...new Set([classroom.grade, ...children.map((child) => child.grade).sort()]),
  ].filter((one) => children.some((child) => child.grade === one));
  const inGrade = (one) => children.filter((child) => !one || child.grade === one);
  const gradeOptions = [null, ...grades].map((value) => ({
    value,
    label: value ? gradeLabel(value) : 'All grades',
    about: countedChildren(inGrade(value).length),
  }));
  const found = filterBySearch(inGrade(grade), search, (child) => child.displayName);
  const filtered = found.length < children.length;

  return (
    <Card
      title="Children"
      aside={
        <ChoiceButton snug title="Grade" options={gradeOptions} value={grade} onChange={setGrade} />
      }
    >
      <SearchField label="Search by name" value={search} onChange={setSearch} />
      {groups.map((group) => {
        const members = found.filter(({ id }) => group.studentIds.includes(id));
        return (
          (members.length > 0 || !filtered) && (
            <Group
              key={group.name}
              group={group}
              members={members}
              mixedGrades={grades.length > 1}
            />
          )
        );
      })}
      {found.length === 0 && <Text kind="quiet">No child in this room matches.</Text>}
    </Card>
  );
}
