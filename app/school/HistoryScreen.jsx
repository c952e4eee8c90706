import { listed } from '@transom/domain/text';
import { TextButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { Page } from '@/components/pages/Page';
import { Loaded } from '@/components/states/Loaded';
import { Text } from '@/components/Text';
import { Timeline } from '@/components/Timeline';
import { ROUTES } from '@/config/routes';
import { FIELD_NAMES } from '@/constants/labels';
import { usePagedRead } from '@/hooks/useRead';
import { useSchoolClock } from '@/hooks/useSchoolClock';
import { capitalized } from '@/utils/words';

function describe({ action, fields, actorName }) {
  if (action === 'created') return { icon: 'add', tone: 'green', title: `${actorName} created it` };
  if (fields.includes('state')) return { icon: 'people', title: `${actorName} shared it` };
  return {
    icon: 'pencil',
    title: `${actorName} changed ${listed(fields.map((field) => FIELD_NAMES[field] ?? 'another detail'))}`,
  };
}

export function HistoryScreen({ route }) {
  const { of, id } = route.params;
  const { when } = useSchoolClock();
  const read = usePagedRead(ROUTES.changes.list({ recordPath: `/${of}s/${id}` }));
  return (
    <Page title="Version history" subtitle={capitalized(of)}>
      <Loaded read={read}>
        {(changes) => (
          <Card>
            <Timeline
              events={changes.map((change) => ({
                ...describe(change),
                key: change.id,
                when: capitalized(when(change.at)),
              }))}
            />
            {changes.length === 0 && (
              <Text kind="quiet">It has not been changed since it was recorded.</Text>
            )}
            {read.readMore && <TextButton title="Show earlier changes" onPress={read.readMore} />}
          </Card>
        )}
      </Loaded>
    </Page>
  );
}
