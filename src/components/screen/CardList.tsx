import type { ReactElement, ReactNode } from 'react';

import { CardSlice } from '../Card';
import { ScreenList } from './ScreenList';
import { SectionHeader, type SectionHeaderProps } from '../SectionHeader';

export interface CardSection {
  header: SectionHeaderProps;
  /** Each needs a `key`. A section without rows is hidden. */
  rows: ReactElement[];
}

interface CardListProps {
  sections: CardSection[];
  header?: ReactNode;
  footer?: ReactElement;
  onRefresh?: () => void;
}

/** Cards of any length in one virtualised list, for a `Screen` with `layout="list"`. */
export function CardList({ sections, header, footer, onRefresh }: CardListProps) {
  const items = sections
    .filter(({ rows }) => rows.length > 0)
    .flatMap((section) =>
      [<SectionHeader key={section.header.title} {...section.header} />, ...section.rows].map((element, index) => ({
        element,
        isFirst: index === 0,
        isLast: index === section.rows.length,
      })),
    );
  return (
    <ScreenList
      data={items}
      keyExtractor={({ element }) => String(element.key)}
      getItemType={({ isFirst }) => (isFirst ? 'header' : 'row')}
      renderItem={({ item }) => (
        <CardSlice isFirst={item.isFirst} isLast={item.isLast}>
          {item.element}
        </CardSlice>
      )}
      header={header}
      ListFooterComponent={footer}
      refreshing={false}
      onRefresh={onRefresh}
    />
  );
}
