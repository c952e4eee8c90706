import { ROUTES } from '@/config/routes';
import { useViewer } from '@/contexts/ViewerContext';
import { useAction } from '@/hooks/useAction';
import { useSchoolClock } from '@/hooks/useSchoolClock';
import { useSheet } from '@/hooks/useSheet';
import { capitalized } from '@/utils/words';
import { Button } from '../Button';
import { Card } from '../Card';
import { Line } from '../Flow';
import { ConfirmSheet } from '../sheets/ConfirmSheet';
import { StatusCounts } from '../StatusCounts';
import { Tag } from '../Tag';
import { Text } from '../Text';
import { ExtendSheet } from './ExtendSheet';
import { StatusSheet } from './StatusSheet';

const STATE_TONE = {
  upcoming: 'plain',
  open: 'green',
  extended: 'purple',
  reopened: 'amber',
  closed: 'plain',
};

export function PeriodCard({ period, next, program }) {
  const { id, name, start, end, state, counts, countsByProgram } = period;
  const { isPrincipal } = useViewer();
  const { today, date } = useSchoolClock();
  const [sheet, open] = useSheet();
  const reopen = useAction({
    path: ROUTES.periods.one(id, 'reopen'),
    done: `${name} is open for late results.`,
  });
  const close = useAction({ path: ROUTES.periods.one(id, 'close'), done: `${name} is closed.` });
  const shownState = state === 'open' && start > today ? 'upcoming' : state;
  const askToReopen = () =>
    open(
      <ConfirmSheet
        title={`Reopen ${name}?`}
        text="Your school office can then import late results for it, which may change its figures. You can close it again at any time."
        kind="primary"
        confirm="Reopen period"
        onConfirm={reopen.run}
      />,
    );

  return (
    <Card title={name} aside={<Tag tone={STATE_TONE[shownState]} text={capitalized(shownState)} />}>
      <Text>
        {date(start)} to {date(end)}
        {state === 'reopened' && '. Takes late results until it is closed.'}
      </Text>
      {shownState === 'upcoming' ? (
        <Text kind="quiet">Results are counted here once it opens.</Text>
      ) : (
        <StatusCounts
          counts={program ? countsByProgram[program] : counts}
          onOpen={(status) =>
            open(<StatusSheet period={period} program={program} status={status} />)
          }
        />
      )}
      {isPrincipal && (
        <Line wraps>
          <Button
            grows
            needsConnection
            kind="outline"
            title="Extend"
            onPress={() => open(<ExtendSheet period={period} next={next} />)}
          />
          {state === 'closed' && (
            <Button
              grows
              needsConnection
              kind="outline"
              title="Reopen"
              busy={reopen.busy}
              onPress={askToReopen}
            />
          )}
          {state === 'reopened' && (
            <Button grows needsConnection title="Close" busy={close.busy} onPress={close.run} />
          )}
        </Line>
      )}
      {sheet}
    </Card>
  );
}
