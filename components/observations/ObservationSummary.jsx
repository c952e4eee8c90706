import { useNavigation } from '@react-navigation/native';
import { useSchoolClock } from '@/hooks/useSchoolClock';
import { capitalized } from '@/utils/words';
import { ListCard } from '../ListCard';
import { UnsentTag } from '../outbox/UnsentTag';
import { Panel } from '../Panel';
import { CountTag, Tag, Tags } from '../Tag';
import { Text } from '../Text';

const LATEST_RESPONSES = 2;

export function ObservationSummary({ observation }) {
  const navigation = useNavigation();
  const { when } = useSchoolClock();
  const {
    id,
    at,
    authorName,
    request,
    responses = [],
    attachmentIds,
    commentCount,
    unsent,
  } = observation;
  return (
    <ListCard
      title={capitalized(when(at))}
      subtitle={authorName}
      onPress={() => navigation.navigate('Observation', { id })}
    >
      <Text kind="label" numberOfLines={4}>
        {request}
      </Text>
      {responses.slice(-LATEST_RESPONSES).map((response) => (
        <Panel key={response.id}>
          <Text numberOfLines={3}>{response.text}</Text>
        </Panel>
      ))}
      <Tags>
        <UnsentTag item={unsent} />
        {responses.length === 0 && <Tag text="No response yet" />}
        <CountTag icon="eye" count={responses.length} of="response" />
        <CountTag icon="image" count={attachmentIds.length} of="photo" />
        <CountTag icon="chatbubble" count={commentCount} of="comment" />
      </Tags>
    </ListCard>
  );
}
