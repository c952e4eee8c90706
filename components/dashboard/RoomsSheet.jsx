import { useNavigation } from '@react-navigation/native';
import { isGiven } from '@transom/domain/figures';
import { Row } from '../Row';
import { Sheet } from '../sheets/Sheet';
import { SheetList } from '../sheets/SheetList';

/** The rooms behind a summary figure, lowest `rank` first. Those with none come last. */
export function RoomsSheet({ rooms, rank, describe, ...sheet }) {
  const navigation = useNavigation();
  const ranked = rooms.filter((room) => isGiven(rank(room))).sort((a, b) => rank(a) - rank(b));
  const list = (
    <SheetList
      data={[...ranked, ...rooms.filter((room) => !isGiven(rank(room)))]}
      renderItem={({ item: room }) => (
        <Row
          title={room.name}
          subtitle={describe(room)}
          onPress={() => navigation.navigate('Classroom', { id: room.id })}
        />
      )}
    />
  );
  return <Sheet {...sheet} subtitle="By room, lowest first" list={list} />;
}
