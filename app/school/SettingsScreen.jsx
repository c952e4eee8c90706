import { ROLE_LABELS } from '@transom/domain/roles';
import { counted, dotted } from '@transom/domain/text';
import { SchoolChoices } from '@/components/auth/SchoolChoices';
import { SignOutSheet } from '@/components/auth/SignOutSheet';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Line, Stack } from '@/components/Flow';
import { Page } from '@/components/pages/Page';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/sheets/Sheet';
import { Text } from '@/components/Text';
import { useServices } from '@/contexts/ServicesContext';
import { useViewer } from '@/contexts/ViewerContext';
import { useSavedDrafts } from '@/hooks/useDraft';
import { useQueuedItems } from '@/hooks/useOutbox';
import { useSheet } from '@/hooks/useSheet';

export function SettingsScreen({ navigation }) {
  const { version } = useServices();
  const { name, email, role, school, environments, isPrincipal } = useViewer();
  const { length: queued } = useQueuedItems();
  const { length: drafts } = useSavedDrafts();
  const unsent = dotted(queued && counted(queued, 'item'), drafts && counted(drafts, 'draft'));
  const [sheet, open] = useSheet();
  return (
    <Page title="Settings">
      <Card>
        <Line gap="md">
          <Avatar large name={name} />
          <Stack gap="none" fills>
            <Text kind="cardTitle">{name}</Text>
            <Text kind="small">
              {ROLE_LABELS[role]} · {email}
            </Text>
          </Stack>
        </Line>
      </Card>
      <Card title={school.schoolName} aside={school.year}>
        <Stack>
          {environments.length > 1 && (
            <Row
              icon="swap-horizontal"
              title="Switch school"
              subtitle={`You belong to ${environments.length} schools`}
              onPress={() =>
                open(
                  <Sheet title="Choose a school">
                    <SchoolChoices />
                  </Sheet>,
                )
              }
            />
          )}
          <Row
            icon="calendar-outline"
            title="Assessment periods"
            onPress={() => navigation.navigate('Periods')}
          />
          {isPrincipal && (
            <Row
              icon="walk"
              title="My walkthroughs"
              onPress={() => navigation.navigate('MyWalkthroughs')}
            />
          )}
          <Row
            icon="cloud-upload-outline"
            title="Unsent work"
            subtitle={unsent || 'Everything is sent'}
            onPress={() => navigation.navigate('Unsent')}
          />
        </Stack>
      </Card>
      <Button
        kind="danger"
        icon="log-out-outline"
        title="Sign out"
        onPress={() => open(<SignOutSheet />)}
      />
      <Text kind="small" centered>
        Transom {version}
      </Text>
      {sheet}
    </Page>
  );
}
