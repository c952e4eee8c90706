import { addDays } from '@transom/domain/calendar';
import { extensionProblems, mistypedYear } from '@transom/domain/periods';
import { useState } from 'react';
import { ROUTES } from '@/config/routes';
import { useAction } from '@/hooks/useAction';
import { useSchoolClock } from '@/hooks/useSchoolClock';
import { Button } from '../Button';
import { DateField } from '../forms/DateField';
import { Notice } from '../Panel';
import { Sheet } from '../sheets/Sheet';
import { Text } from '../Text';

export function ExtendSheet({ period, next, onClose }) {
  const { today, date } = useSchoolClock();
  const from = period.end > today ? period.end : today;
  const [end, setEnd] = useState(addDays(from, 7));
  const extend = useAction({
    path: ROUTES.periods.one(period.id, 'extend'),
    done: `${period.name} now ends ${date(end)}.`,
    onDone: onClose,
    inline: true,
  });
  const problem = extensionProblems(period, end, today)?.end ?? mistypedYear(from, end);
  return (
    <Sheet
      title={`Extend ${period.name}`}
      subtitle={`Its last day is now ${date(period.end)}.`}
      onClose={onClose}
      footer={
        <Button
          grows
          needsConnection
          title="Extend period"
          busy={extend.busy}
          onPress={() => problem ?? extend.run({ end })}
        />
      }
    >
      <DateField
        label="New end date"
        value={end}
        onChange={setEnd}
        problem={problem ?? extend.problem}
      />
      {!problem && next?.start <= end && (
        <Notice
          tone="amber"
          icon="warning"
          text={`That overlaps ${next.name}, which starts ${date(next.start)}.`}
        />
      )}
      <Text kind="small">
        Results dated up to that day can then be imported. An end date can’t be moved back.
      </Text>
    </Sheet>
  );
}
