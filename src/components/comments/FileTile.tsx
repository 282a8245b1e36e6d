import type { ColorName } from '@daymark/domain';
import { type ReactNode, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { useControlFill } from '../surface';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface FileTileProps {
  fileName: string;
  mime: string;
  /** The local copy. An image shows it as a thumbnail. */
  uri?: string;
  detail: string;
  hasFailed?: boolean;
  onPress?: () => void;
  trailing?: ReactNode;
  /** Below the name, such as a progress bar. */
  children?: ReactNode;
}

const FILE_KINDS: { pattern: RegExp; icon: IconName; color: ColorName }[] = [
  { pattern: /^image\//, icon: 'image', color: 'violet' },
  { pattern: /^video\//, icon: 'videocam', color: 'rose' },
  { pattern: /^audio\//, icon: 'musical-notes', color: 'amber' },
  { pattern: /csv|spreadsheet|excel/, icon: 'grid', color: 'green' },
  { pattern: /zip|compressed/, icon: 'archive', color: 'slate' },
];
const DOCUMENT_KIND = { icon: 'document-text', color: 'blue' } as const;

export function isImage(mime: string): boolean {
  return mime.startsWith('image/');
}

export function FileTile({ fileName, mime, uri, detail, hasFailed, onPress, trailing, children }: FileTileProps) {
  const { palette } = useTheme();
  const backgroundColor = useControlFill();
  const [undecodableUri, setUndecodableUri] = useState<string>();
  const kind = FILE_KINDS.find(({ pattern }) => pattern.test(mime)) ?? DOCUMENT_KIND;

  const content = (
    <>
      {isImage(mime) && uri !== undefined && uri !== undecodableUri ? (
        <Image source={{ uri }} resizeMethod="resize" onError={() => setUndecodableUri(uri)} style={styles.thumbnail} />
      ) : (
        <View style={styles.thumbnail}>
          <Icon name={kind.icon} size={24} tintColor={palette[kind.color].mark} />
        </View>
      )}
      <View style={styles.texts}>
        <Text variant="subtitle" numberOfLines={1} ellipsizeMode="middle">
          {fileName}
        </Text>
        <Text role={hasFailed ? 'alert' : undefined} variant="metadata" color={hasFailed ? 'danger' : 'textSecondary'}>
          {detail}
        </Text>
        {children}
      </View>
    </>
  );

  return (
    <View style={[styles.tile, { backgroundColor }]}>
      {onPress ? (
        <Touchable aria-label={`Open ${fileName}, ${detail}`} onPress={() => onPress()} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.chip + 2 },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.xs + 2 },
  thumbnail: { width: 42, height: 42, borderRadius: radii.checkbox, alignItems: 'center', justifyContent: 'center' },
  texts: { flex: 1 },
});
