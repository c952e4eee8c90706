import { useNavigation } from '@react-navigation/native';
import { showFoi, TOP_RATING } from '@transom/domain/fidelity';
import { useSchoolClock } from '@/hooks/useSchoolClock';
import { Card } from '../Card';
import { DomainRatings } from '../charts/DomainRatings';
import { Stack } from '../Flow';
import { Row } from '../Row';
import { FidelityTag } from '../Tag';
import { Text } from '../Text';

export function FidelityCard({ profile: { foi, classroom }, ref }) {
  const navigation = useNavigation();
  const { date } = useSchoolClock();
  return (
    <Card ref={ref} title="Fidelity (FOI)" aside={<FidelityTag level={foi.level} />}>
      {foi.walkthroughId ? (
        <DomainRatings partA={foi.partA} />
      ) : (
        <Text kind="quiet">
          {foi.level && 'This level is from the school’s records. '}A walkthrough rates each of the
          five domains.
        </Text>
      )}
      <Stack>
        {foi.walkthroughId && (
          <Row
            icon="walk"
            title="Latest walkthrough"
            subtitle={`${date(foi.date)} · mean ${showFoi(foi.mean)} of ${TOP_RATING}`}
            onPress={() => navigation.navigate('Walkthrough', { id: foi.walkthroughId })}
          />
        )}
        <Row
          icon="analytics"
          title="Detailed profile"
          subtitle="Journey, FOI history, EF and groups"
          onPress={() => navigation.navigate('RoomDetails', { id: classroom.id })}
        />
      </Stack>
    </Card>
  );
}
