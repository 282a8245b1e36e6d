import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, type Ref, use } from 'react';

import { ScreenScrollContext } from './screenScroll';

interface ScreenListProps<Item> extends Omit<FlashListProps<Item>, 'ListHeaderComponent'> {
  /** Between the screen's title and the first item. */
  header?: ReactNode;
  ref?: Ref<FlashListRef<Item>>;
}

/** The virtualised list of a `Screen` with `layout="list"`. */
export function ScreenList<Item>({ header, onScroll, ...props }: ScreenListProps<Item>) {
  const screenScroll = use(ScreenScrollContext);
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ flexGrow: 1, paddingBottom: screenScroll.bottomPadding }}
      scrollEventThrottle={16}
      onScroll={(event) => {
        screenScroll.onScroll?.(event);
        onScroll?.(event);
      }}
      ListHeaderComponent={
        <>
          {screenScroll.header}
          {header}
        </>
      }
      {...props}
    />
  );
}
