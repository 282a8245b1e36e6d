import Svg, { Path, Rect } from 'react-native-svg';

import { darkTheme, lightTheme, useTheme } from '../theme';

/** The app icon. assets/icon.svg holds the same drawing. */
export function AppMark({ size = 72 }: { size?: number }) {
  const { isDark, colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      <Rect width={96} height={96} rx={28} fill={isDark ? colors.page : colors.text} />
      <Path
        d="M26 42l15 15 29-31"
        fill="none"
        stroke={colors.accent}
        strokeWidth={11}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Rect x={20} y={69} width={26} height={8} rx={4} fill={colors.accent} />
      <Rect x={50} y={69} width={14} height={8} rx={4} fill={darkTheme.colors.text} />
      <Rect x={68} y={69} width={8} height={8} rx={4} fill={lightTheme.palette.slate.mark} />
    </Svg>
  );
}
