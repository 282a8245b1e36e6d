import { Text as NativeText } from 'react-native';

import { Text, type TextProps } from '../../components/Text';
import { splitByMatches } from '../../store/search/highlight';
import { createThemedStyles, fonts } from '../../theme';

interface HighlightedTextProps extends TextProps {
  text: string;
  prefixes: readonly string[];
}

export function HighlightedText({ text, prefixes, ...props }: HighlightedTextProps) {
  const styles = useStyles();
  return (
    <Text {...props}>
      {splitByMatches(text, prefixes).map((segment, index) =>
        segment.isMatch ? (
          <NativeText key={index} style={styles.match}>
            {segment.text}
          </NativeText>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  match: { fontFamily: fonts.semibold, color: colors.accentText, backgroundColor: colors.accentTint },
}));
