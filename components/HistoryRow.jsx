import { useNavigation } from '@react-navigation/native';
import { Row } from './Row';

/** Opens a record's version history, once the server has the record. */
export function HistoryRow({ of, record }) {
  const navigation = useNavigation();
  if (record.isNew) return null;
  return (
    <Row
      icon="time-outline"
      title="Version history"
      onPress={() => navigation.navigate('History', { of, id: record.id })}
    />
  );
}
