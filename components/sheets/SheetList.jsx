import { FlatList, ScrollView } from 'react-native';
import { space } from '@/constants/theme';
import { sheetBody } from './Sheet';

// In a browser, a list in a sheet counts as nested in the list that opened it, and gets no scroller.
const ownScroller = (props) => <ScrollView {...props} />;

/** A sheet's `list`, for content too long to draw at once. */
export function SheetList({ gap = 'sm', ...list }) {
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      initialNumToRender={15}
      renderScrollComponent={ownScroller}
      contentContainerStyle={[sheetBody, { gap: space[gap] }]}
      {...list}
    />
  );
}
