import { useNavigation } from '@react-navigation/native';
import { rateFidelity, ratingsOf, showFoi, TOP_RATING } from '@transom/domain/fidelity';
import { dotted } from '@transom/domain/text';
import { useSchoolClock } from '@/hooks/useSchoolClock';
import { capitalized } from '@/utils/words';
import { ListCard } from '../ListCard';
import { UnsentTag } from '../outbox/UnsentTag';
import { CountTag, FidelityTag, Tag, Tags } from '../Tag';
import { Text } from '../Text';

/** Titled by its date in a room's own list, and by its room `acrossRooms`. */
export function WalkthroughSummary({ walkthrough, acrossRooms }) {
  const navigation = useNavigation();
  const { id, classroomName, authorName, observedAt, partA, commentCount, unsent } = walkthrough;
  const observed = capitalized(useSchoolClock().when(observedAt));
  const { level, mean } = rateFidelity(ratingsOf(partA));
  return (
    <ListCard
      title={acrossRooms ? classroomName : observed}
      subtitle={acrossRooms ? observed : authorName}
      onPress={() => navigation.navigate('Walkthrough', { id })}
    >
      <Text kind="small">
        {dotted(...partA.map(({ domain, rating }) => `${domain}\u00a0${rating}`))}
      </Text>
      <Tags>
        <UnsentTag item={unsent} />
        <FidelityTag level={level} />
        <Tag tone="plain" text={`${showFoi(mean)} of ${TOP_RATING}`} />
        <CountTag icon="chatbubble" count={commentCount} of="comment" />
      </Tags>
    </ListCard>
  );
}
