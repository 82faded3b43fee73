import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { SearchField } from '../../components/inputs/SearchField';
import { makeStyles } from '../../theme/theme';

/** A search field with the gutter that an edge-to-edge list lacks. */
export function SearchBar(
  field: ComponentProps<typeof SearchField>,
): ReactElement {
  return (
    <View style={useStyles().bar}>
      <SearchField {...field} />
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  bar: { paddingHorizontal: space.gutter, paddingBottom: space.sm },
}));
