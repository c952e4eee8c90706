import { ROOM_ORDERS } from '@transom/domain/dashboard';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { color, space } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import { IconButton } from '../Button';
import { ChoiceButton } from '../ChoiceButton';
import { Line } from '../Flow';
import { SearchField } from '../forms/SearchField';
import { Text } from '../Text';

const ORDERS = Object.entries(ROOM_ORDERS).map(([value, { label }]) => ({ value, label }));
const SEARCH = 'Search rooms';

export function RoomListControls({ order, setOrder, search, setSearch }) {
  const { twoColumns, narrow } = useLayout();
  const [searchOpened, setSearchOpened] = useState(false);
  const searching = searchOpened || search !== '';
  const field = { label: SEARCH, value: search, onChange: setSearch };

  function toggleSearch() {
    setSearchOpened(!searching);
    setSearch('');
  }
  return (
    <>
      <Line wraps gap={twoColumns ? 'lg' : 'none'} style={!twoColumns && styles.snug}>
        <Text kind="heading" color={color.gold} heading={2} style={styles.heading}>
          Classrooms
        </Text>
        <ChoiceButton
          title="Sort classrooms"
          options={ORDERS}
          value={order}
          onChange={setOrder}
          onlyIcon={narrow && 'swap-vertical'}
        />
        {twoColumns ? (
          <View style={styles.search}>
            <SearchField {...field} />
          </View>
        ) : (
          <IconButton
            icon={searching ? 'close' : 'search'}
            label={searching ? 'Close search' : SEARCH}
            onPress={toggleSearch}
          />
        )}
      </Line>
      {!twoColumns && searching && <SearchField {...field} autoFocus={searchOpened} />}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexGrow: 1 },
  snug: { marginVertical: -space.sm, marginRight: -space.sm },
  search: { width: 280 },
});
