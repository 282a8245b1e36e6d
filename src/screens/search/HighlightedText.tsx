import { Text as NativeText } from 'react-native';

import { splitByMatches } from '../../store/search/highlight';
import { createThemedStyles, fonts } from '../../theme';

/** The children of a `Text`, whose style the unmatched parts keep. */
export function HighlightedText({ text, prefixes }: { text: string; prefixes: readonly string[] }) {
  const styles = useStyles();
  return splitByMatches(text, prefixes).map((segment, index) =>
    segment.isMatch ? (
      <NativeText key={index} style={styles.match}>
        {segment.text}
      </NativeText>
    ) : (
      segment.text
    ),
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  match: { fontFamily: fonts.semibold, color: colors.accentText, backgroundColor: colors.accentTint },
}));
