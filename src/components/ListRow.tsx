import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  /** Replaces the title inside its `Text`, to highlight parts of it. */
  titleContent?: ReactNode;
  description?: string;
  leading?: ReactNode;
  onPress?: () => void;
  /** A control of its own. It is the row's sibling, so that screen readers reach both. */
  accessory?: ReactNode;
}

/** A record in a list: a template, a tag, a deleted item. */
export function ListRow({ title, titleContent, description, leading, onPress, accessory }: ListRowProps) {
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Text variant="row" numberOfLines={3}>
          {titleContent ?? title}
        </Text>
        {description ? (
          <Text variant="metadata" color="textSecondary">
            {description}
          </Text>
        ) : null}
      </View>
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          aria-label={description ? `${title}, ${description}` : title}
          onPress={() => onPress()}
          style={styles.main}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible style={styles.main}>
          {content}
        </View>
      )}
      {accessory && <View style={styles.accessory}>{accessory}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    paddingEnd: spacing.md,
  },
  accessory: { paddingVertical: spacing.sm },
  main: {
    flexGrow: 1,
    // An accessory that leaves less than this, as with large text, moves to its own line.
    flexBasis: 190,
    minHeight: sizes.touchTarget + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingStart: spacing.lg,
    paddingVertical: spacing.sm + 2,
  },
  texts: { flex: 1, gap: 2 },
});
