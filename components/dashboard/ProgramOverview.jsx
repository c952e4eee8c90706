import { useState } from 'react';
import { TextButton } from '../Button';
import { Card } from '../Card';
import { Line } from '../Flow';
import { Sheet } from '../sheets/Sheet';
import { ProgramPanels } from './ProgramPanels';

export const overviewTitle = ({ programs }) =>
  programs.length === 1 ? `${programs[0].model} overview` : 'Program models';

function useDomainToggle(startsOpen) {
  const [open, setOpen] = useState(startsOpen);
  const toggle = (
    <TextButton
      snug
      title="FOI by domain"
      icon={open ? 'chevron-up' : 'chevron-down'}
      onPress={() => setOpen(!open)}
    />
  );
  return [open, toggle];
}

export function ProgramCard(overview) {
  const [byDomain, toggle] = useDomainToggle(false);
  const { length } = overview.programs;
  return (
    <Card title={overviewTitle(overview)} aside={toggle}>
      <ProgramPanels
        {...overview}
        columns={length}
        across={length === 1 ? 3 : 1}
        byDomain={byDomain}
      />
    </Card>
  );
}

export function ProgramSheet({ onClose, ...overview }) {
  const alone = overview.programs.length === 1;
  const [byDomain, toggle] = useDomainToggle(alone);
  return (
    <Sheet title={overviewTitle(overview)} onClose={onClose}>
      {!alone && <Line>{toggle}</Line>}
      <ProgramPanels {...overview} columns={2} byDomain={byDomain} />
    </Sheet>
  );
}
