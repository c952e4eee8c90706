import { filterBySearch } from '@transom/domain/text';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { SearchField } from '../forms/SearchField';
import { ChoiceRow } from '../Row';
import { Text } from '../Text';
import { Sheet } from './Sheet';
import { SheetList } from './SheetList';

/** Chooses one of `options`, each `{ value, label, about }`. `searchLabel` adds a search field. */
export function ChoiceSheet({ options, value, onChoose, searchLabel, empty, ...sheet }) {
  const [search, setSearch] = useState('');
  const list = (
    <>
      {searchLabel && (
        <View style={styles.search}>
          <SearchField label={searchLabel} value={search} onChange={setSearch} />
        </View>
      )}
      <SheetList
        data={filterBySearch(options, search, ({ label, about = '' }) => `${label} ${about}`)}
        keyExtractor={(option) => String(option.value)}
        style={searchLabel && styles.steady}
        ListEmptyComponent={
          options.length ? (
            <Text kind="quiet" centered>
              Nothing matches “{search}”.
            </Text>
          ) : (
            empty
          )
        }
        renderItem={({ item }) => (
          <ChoiceRow
            title={item.label}
            subtitle={item.about}
            chosen={item.value === value}
            onPress={() => {
              sheet.onClose();
              onChoose(item);
            }}
          />
        )}
      />
    </>
  );
  return <Sheet {...sheet} list={list} />;
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingBottom: space.md },
  // So the field doesn't move as the matches get fewer.
  steady: { height: 520 },
});
