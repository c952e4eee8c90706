import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '@/config/routes';
import { useViewer } from '@/contexts/ViewerContext';
import { useListWithUnsent } from '@/hooks/useOutbox';
import { Button } from '../Button';
import { Line } from '../Flow';
import { NoteSummary } from '../notes/NoteSummary';
import { ObservationSummary } from '../observations/ObservationSummary';
import { Blank } from '../states/Blank';
import { PagedCards } from '../states/PagedCards';
import { WalkthroughSummary } from '../walkthroughs/WalkthroughSummary';

const useRoomList = (kind, routes, classroomId) =>
  useListWithUnsent(
    kind,
    routes.list({ classroomId }),
    (record) => record.classroomId === classroomId,
  );

export function RoomWalkthroughs({ classroomId }) {
  return (
    <PagedCards
      read={useRoomList('walkthrough', ROUTES.walkthroughs, classroomId)}
      renderItem={(walkthrough) => <WalkthroughSummary walkthrough={walkthrough} />}
      empty={
        <Blank
          icon="walk"
          title="No walkthroughs yet"
          text="A principal’s walkthrough takes about ten minutes and sets this room’s fidelity level."
        />
      }
    />
  );
}

export function RoomObservations({ classroomId }) {
  return (
    <PagedCards
      read={useRoomList('observation', ROUTES.observations, classroomId)}
      renderItem={(observation) => <ObservationSummary observation={observation} />}
      empty={
        <Blank
          icon="eye"
          title="No observations yet"
          text="An observation starts with a principal’s question about the room, and gathers responses, notes and photos."
        />
      }
    />
  );
}

export function RoomNotes({ classroomId }) {
  const navigation = useNavigation();
  const { isPrincipal } = useViewer();
  return (
    <>
      {isPrincipal && (
        <Line>
          <Button
            kind="outline"
            icon="add"
            title="New note"
            onPress={() => navigation.navigate('NoteForm', { classroomId })}
          />
        </Line>
      )}
      <PagedCards
        read={useRoomList('note', ROUTES.notes, classroomId)}
        renderItem={(note) => <NoteSummary note={note} />}
        empty={
          <Blank
            icon="document-text"
            title="No notes"
            text="Notes linked to this room appear here."
          />
        }
      />
    </>
  );
}
