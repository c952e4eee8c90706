import { useNavigation } from '@react-navigation/native';
import { isGiven } from '@transom/domain/figures';
import { Row } from '../Row';
import { Sheet } from '../sheets/Sheet';

/** The rooms behind a summary figure, lowest `rank` first. Those with none come last. */
export function RoomsSheet({ rooms, rank, describe, ...sheet }) {
  const navigation = useNavigation();
  const ranked = rooms.filter((room) => isGiven(rank(room))).sort((a, b) => rank(a) - rank(b));
  return (
    <Sheet {...sheet} subtitle="By room, lowest first">
      {[...ranked, ...rooms.filter((room) => !isGiven(rank(room)))].map((room) => (
        <Row
          key={room.id}
          title={room.name}
          subtitle={describe(room)}
          onPress={() => navigation.navigate('Classroom', { id: room.id })}
        />
      ))}
    </Sheet>
  );
}
