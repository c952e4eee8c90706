import { EfCard } from '@/components/classroom/MeasureCards';
import { Columns } from '@/components/Flow';
import { Page } from '@/components/pages/Page';
import { FidelityHistory } from '@/components/roomDetails/FidelityHistory';
import { GroupBreakdown } from '@/components/roomDetails/GroupBreakdown';
import { Journey } from '@/components/roomDetails/Journey';
import { Loaded } from '@/components/states/Loaded';
import { ROUTES } from '@/config/routes';
import { useRead } from '@/hooks/useRead';

export function RoomDetailsScreen({ route }) {
  const read = useRead(ROUTES.classrooms.one(route.params.id, 'details'));
  return (
    <Page wide title="Detailed profile" subtitle={read.data?.classroom.name}>
      <Loaded read={read} skeleton="profile">
        {(details) => (
          <Columns>
            <>
              <Journey details={details} />
              <FidelityHistory history={details.foiHistory} />
            </>
            <>
              <EfCard profile={details} />
              <GroupBreakdown details={details} />
            </>
          </Columns>
        )}
      </Loaded>
    </Page>
  );
}
