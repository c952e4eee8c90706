import { useNavigation } from '@react-navigation/native';
import { ROOM_ORDERS } from '@transom/domain/dashboard';
import { color } from '@/constants/theme';
import { useViewer } from '@/contexts/ViewerContext';
import { useSheet } from '@/hooks/useSheet';
import { TextButton } from '../Button';
import { Line, Stack } from '../Flow';
import { SearchField } from '../forms/SearchField';
import { ChoiceSheet } from '../sheets/ChoiceSheet';
import { Text } from '../Text';

const ORDERS = Object.entries(ROOM_ORDERS).map(([value, { label }]) => ({ value, label }));

export function RoomListControls({ order, setOrder, search, setSearch }) {
  const navigation = useNavigation();
  const { isPrincipal } = useViewer();
  const [sheet, open] = useSheet();
  const chooseOrder = () =>
    open(
      <ChoiceSheet
        title="Sort classrooms"
        options={ORDERS}
        value={order}
        onChoose={({ value }) => setOrder(value)}
      />,
    );
  return (
    <>
      <Line wraps spread>
        <Text kind="heading" color={color.gold} heading={2}>
          Classrooms
        </Text>
        <TextButton
          snug
          title={ROOM_ORDERS[order].label}
          icon="chevron-down"
          onPress={chooseOrder}
        />
      </Line>
      <Line gap="md">
        <Stack fills>
          <SearchField label="Search rooms" value={search} onChange={setSearch} />
        </Stack>
        {isPrincipal && (
          <TextButton
            title="My walkthroughs"
            onPress={() => navigation.navigate('MyWalkthroughs')}
          />
        )}
      </Line>
      {sheet}
    </>
  );
}
