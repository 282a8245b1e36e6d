import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles, radii, sizes, spacing } from '../theme';
import { SectionHeader, type SectionHeaderProps } from './SectionHeader';
import { Separator } from './Separator';
import { SurfaceContext } from './surface';

interface CardProps {
  children?: ReactNode;
  header?: SectionHeaderProps;
  /** Pads the content and spaces the children. Rows bring their own padding. */
  isPadded?: boolean;
  hasSeparators?: boolean;
  style?: StyleProp<ViewStyle>;
}

function insertSeparators(children: ReactNode): ReactNode {
  return Children.toArray(children).map((child, index) => (
    <Fragment key={isValidElement(child) ? child.key : index}>
      {index > 0 && <Separator inset={spacing.lg} />}
      {child}
    </Fragment>
  ));
}

export function Card({ children, header, isPadded, hasSeparators, style }: CardProps) {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.top, styles.bottom, style]}>
      {header && <SectionHeader {...header} />}
      <SurfaceContext value="card">
        <View style={isPadded && styles.padded}>{hasSeparators ? insertSeparators(children) : children}</View>
      </SurfaceContext>
    </View>
  );
}

interface CardSliceProps {
  children: ReactNode;
  isFirst: boolean;
  isLast: boolean;
}

/** One item of a virtualised list. Consecutive slices look like one card. */
export function CardSlice({ children, isFirst, isLast }: CardSliceProps) {
  const styles = useStyles();
  return (
    <View style={[styles.card, isFirst && styles.top, isLast && styles.bottom]}>
      <SurfaceContext value="card">{children}</SurfaceContext>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { marginHorizontal: sizes.cardMargin, backgroundColor: colors.card, overflow: 'hidden' },
  top: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  bottom: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card, marginBottom: spacing.md },
  padded: { padding: spacing.lg, gap: spacing.md },
}));
