import { dotted } from '@transom/domain/text';
import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/hooks/useSession';
import { toast } from '@/utils/toast';
import { IconCircle } from '../Avatar';
import { Stack } from '../Flow';
import { Row } from '../Row';
import { Tag } from '../Tag';

export function SchoolChoices() {
  const { session } = useServices();
  const { profile, environmentId } = useSession();

  const choose = (id) =>
    session.switchTo(id).catch(() => toast.problem('Switching schools needs a connection.'));

  return (
    <Stack>
      {profile.environments.map(({ id, name, schoolName, year }) => (
        <Row
          key={id}
          leading={<IconCircle icon="school" />}
          title={schoolName}
          subtitle={dotted(name !== schoolName && name, year)}
          {...(id === environmentId
            ? { trailing: <Tag tone="green" text="Current" /> }
            : { onPress: () => choose(id) })}
        />
      ))}
    </Stack>
  );
}
