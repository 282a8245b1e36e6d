import {
  type ChecklistItem,
  compareBySortKey,
  draftCreation,
  draftDeletion,
  draftEdit,
  type ManuallyOrdered,
  taskNameSchema,
} from '@daymark/domain';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Checkbox } from '../../components/Checkbox';
import { FieldError } from '../../components/form/FieldError';
import { GrowingTextInput } from '../../components/form/GrowingTextInput';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { SortableList } from '../../components/reorder/SortableList';
import { usePaging } from '../../components/reorder/usePaging';
import { useCommit } from '../../hooks/useCommit';
import { useUnsavedText } from '../../hooks/useUnsavedText';
import { useServices } from '../../services/ServicesContext';
import { useTaskChildren } from '../../store/hooks';
import { createSortKeyAfter } from '../../store/tasks/manualOrder';
import { splitTaskLines } from '../../store/tasks/taskLines';
import { sizes, spacing } from '../../theme';
import { useAutosavedText } from './useAutosavedText';

interface ChecklistRowProps {
  item: ChecklistItem;
  canEdit: boolean;
  dragHandle: ReactNode;
}

/** Centres one line of body text in the row's touch target. */
const TEXT_PADDING = 11.5;

function ChecklistRow({ item: { id, name, isChecked }, canEdit, dragHandle }: ChecklistRowProps) {
  const commit = useCommit();
  const { haptics } = useServices();
  const { inputProps, error } = useAutosavedText({
    recordId: id,
    field: 'name',
    savedText: name,
    schema: taskNameSchema,
    saveText: (text) => commit([draftEdit('checklistItem', id, { name: text })]),
  });

  function setChecked(nextIsChecked: boolean) {
    if (commit([draftEdit('checklistItem', id, { isChecked: nextIsChecked })])) haptics.playFeedback('selection');
  }

  return (
    <View style={styles.row}>
      <Checkbox label={name} size={21} isChecked={isChecked} isDisabled={!canEdit} onChange={setChecked} />
      <View style={styles.text}>
        <GrowingTextInput
          {...inputProps}
          label="Checklist item"
          returnKeyType="done"
          readOnly={!canEdit}
          color={isChecked ? 'textTertiary' : 'text'}
          isStruckThrough={isChecked}
          paddingVertical={TEXT_PADDING}
          onSubmit={Keyboard.dismiss}
        />
        <FieldError message={error} />
      </View>
      {canEdit && (
        <IconButton
          icon="close"
          label={`Delete ${name}`}
          size={17}
          color="textTertiary"
          onPress={() => commit([draftDeletion('checklistItem', id)], { undoMessage: 'Deleted checklist item' })}
        />
      )}
      {dragHandle}
    </View>
  );
}

interface NewItemRowProps {
  taskId: string;
  sortedItems: readonly ChecklistItem[];
  onAdd: (items: readonly { id: string }[]) => void;
}

/** Adds an item on the return key and on blur. Pasted lines become one item each. */
function NewItemRow({ taskId, sortedItems, onAdd }: NewItemRowProps) {
  const commit = useCommit();
  const { createUuid } = useServices();
  const [text, setText] = useUnsavedText(taskId, 'newChecklistItem');
  const names = splitTaskLines(text).map((line) => line.text.trim());
  const error = names.map((name) => taskNameSchema.safeParse(name).error?.issues[0]?.message).find(Boolean);

  function addItems() {
    if (names.length === 0 || error !== undefined) return;
    const items: (ManuallyOrdered & { name: string })[] = [];
    for (const name of names) {
      const sortKey = createSortKeyAfter(items.length > 0 ? items : sortedItems);
      items.push({ id: createUuid(), createdAt: '', name, sortKey });
    }
    const drafts = items.map(({ id, name, sortKey }) => draftCreation('checklistItem', id, { taskId, name, sortKey }));
    if (!commit(drafts)) return;
    setText('');
    onAdd(items);
  }

  return (
    <View style={styles.row}>
      <View style={styles.addIcon}>
        <Icon name="add" size={21} color="textTertiary" />
      </View>
      <View style={styles.text}>
        <GrowingTextInput
          label="New checklist item"
          placeholder="Add a checklist item"
          returnKeyType="next"
          paddingVertical={TEXT_PADDING}
          value={text}
          onChangeText={setText}
          onSubmit={addItems}
          onBlur={addItems}
        />
        <FieldError message={error} />
      </View>
    </View>
  );
}

export function Checklist({ taskId, canEdit }: { taskId: string; canEdit: boolean }) {
  const sortedItems = [...useTaskChildren('checklistItem', taskId)].sort(compareBySortKey);
  const paging = usePaging(sortedItems);
  const canReorder = canEdit && sortedItems.length > 1;
  return (
    <View style={styles.checklist}>
      <SortableList
        entity="checklistItem"
        items={sortedItems}
        paging={paging}
        getLabel={(item) => item.name}
        renderItem={(item, dragHandle) => (
          <ChecklistRow item={item} canEdit={canEdit} dragHandle={canReorder && dragHandle} />
        )}
      />
      {canEdit && <NewItemRow taskId={taskId} sortedItems={sortedItems} onAdd={paging.pinItems} />}
    </View>
  );
}

const styles = StyleSheet.create({
  checklist: { marginHorizontal: -spacing.md },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  text: { flex: 1 },
  addIcon: { width: sizes.touchTarget, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
