import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { SectionHeader } from '../../components/SectionHeader';
import { Separator } from '../../components/Separator';
import { Text } from '../../components/Text';
import { formatCount } from '../../format';
import type { RejectedGroup } from '../../store/rejectedChanges/groupRejectedChanges';
import { canMoveToInbox } from '../../store/rejectedChanges/resolveRejectedChanges';
import type { RejectedChange } from '../../store/workspace';
import { spacing } from '../../theme';
import { describeChange, describeReason } from './describeChange';
import type { RejectedGroupActions } from './useRejectedGroupActions';

export function GroupHeaderRow({ group }: { group: RejectedGroup }) {
  const { title, explanation } = describeReason(group);
  return (
    <>
      <SectionHeader title={title} color="coral" detail={formatCount(group.changes.length, 'change')} />
      <View style={styles.summary}>
        <Text variant="rowStrong" selectable>
          {group.name || 'Your settings'}
        </Text>
        <Text variant="metadata" color="textSecondary">
          {explanation}
        </Text>
      </View>
      <Separator inset={spacing.lg} />
    </>
  );
}

export function ChangeRow({ change, group }: { change: RejectedChange; group: RejectedGroup }) {
  const { icon, label, texts } = describeChange(change, group);
  return (
    <View style={styles.change}>
      <Icon name={icon} size={18} color="textTertiary" />
      <View style={styles.changeTexts}>
        <Text variant="metadataStrong" color="textSecondary">
          {label}
        </Text>
        {texts.map((text, index) => (
          <Text key={index} selectable>
            {text}
          </Text>
        ))}
      </View>
    </View>
  );
}

interface GroupActionsRowProps {
  group: RejectedGroup;
  actions: RejectedGroupActions;
  hiddenCount: number;
  onExpand: () => void;
}

export function GroupActionsRow({ group, actions, hiddenCount, onExpand }: GroupActionsRowProps) {
  const buttonProps = { size: 'small', isDisabled: actions.isRunning } as const;
  return (
    <View style={styles.footer}>
      {hiddenCount > 0 && (
        <Button variant="link" size="small" label={`Show ${hiddenCount} more`} onPress={onExpand} style={styles.more} />
      )}
      <View style={styles.buttons}>
        {canMoveToInbox(group) && (
          <Button {...buttonProps} label="Move to Inbox" onPress={() => void actions.moveToInbox(group)} />
        )}
        <Button {...buttonProps} variant="secondary" label="Retry" onPress={() => void actions.retryGroup(group)} />
        <Button {...buttonProps} variant="plain" label="Discard" onPress={() => void actions.discardGroup(group)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  change: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  changeTexts: { flex: 1, gap: 2 },
  footer: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  more: { alignSelf: 'flex-start', marginStart: 18 + spacing.md, marginBottom: -spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.lg },
});
