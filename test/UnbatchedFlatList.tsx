import { FlatList, type FlatListProps } from 'react-native';

/** Renders every row in the first batch, because FlatList's batching timer sets state outside `act`. */
export function UnbatchedFlatList<Item>(props: FlatListProps<Item>) {
  return <FlatList {...props} initialNumToRender={100} updateCellsBatchingPeriod={3_600_000} />;
}
