import { FlashList } from '@shopify/flash-list';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { sizes, spacing } from '../../theme';
import { SettingsRow, type SettingsRowProps } from '../SettingsRow';

export interface Option extends SettingsRowProps {
  id: string;
}

const MAX_UNVIRTUALIZED_COUNT = 12;
const ROW_HEIGHT = sizes.touchTarget + spacing.xs;

/** About half the window. It ends in the middle of a row, which shows that the list scrolls. */
function getListHeight(windowHeight: number): number {
  return (Math.floor(windowHeight / 2 / ROW_HEIGHT) + 0.5) * ROW_HEIGHT;
}

/** The rows of a picker or a menu. A short list takes only the height that it needs; a long one is virtualised. */
export function OptionList({ options }: { options: Option[] }) {
  const { height } = useWindowDimensions();
  const renderOption = ({ id, ...option }: Option) => <SettingsRow key={id} inset={sizes.pageInset} {...option} />;

  if (options.length <= MAX_UNVIRTUALIZED_COUNT) return <View style={styles.list}>{options.map(renderOption)}</View>;
  return (
    <View style={[styles.list, { height: getListHeight(height) }]}>
      <FlashList
        data={options}
        keyExtractor={(option) => option.id}
        renderItem={({ item }) => renderOption(item)}
        keyboardShouldPersistTaps="handled"
        nestedScrollEnabled
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -sizes.pageInset, marginVertical: -spacing.xs },
});
