import { addDays } from '@transom/domain/calendar';
import { extensionProblems, mistypedYear } from '@transom/domain/periods';
import { useState } from 'react';
import { ROUTES } from '@/config/routes';
import { useAction } from '@/hooks/useAction';
import { useSchoolClock } from '@/hooks/useSchoolClock';
import { Button } from '../Button';
import { DateField } from '../forms/DateField';
import { Sheet } from '../sheets/Sheet';

export function ExtendSheet({ period, onClose }) {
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
    </Sheet>
  );
}
