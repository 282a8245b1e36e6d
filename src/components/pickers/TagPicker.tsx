import { draftCreation, LIMITS, normalizeName, tagNameSchema } from '@daymark/domain';
import { useState } from 'react';

import { useCommit } from '../../hooks/useCommit';
import { useServices } from '../../services/ServicesContext';
import { useCategories, useRecords } from '../../store/hooks';
import { getColorByIndex } from '../../store/projects/colorByIndex';
import { sortByName } from '../../store/projects/sortByName';
import { Button } from '../Button';
import { TextField } from '../form/TextField';
import { Text } from '../Text';
import { OptionDot } from './OptionDot';
import { type Option, OptionList } from './OptionList';

interface TagPickerProps {
  entity: 'category' | 'label';
  initialIds: readonly string[];
  onChange: (selectedIds: string[]) => void;
  onDone: (selectedIds: string[]) => void;
}

/** Selects any number of tags. Its one field both filters the list and names a new tag. */
export function TagPicker({ entity, initialIds, onChange, onDone }: TagPickerProps) {
  const tags = { category: useCategories(), label: useRecords('label') }[entity];
  const [selectedIds, setSelectedIds] = useState([...initialIds]);
  const { createUuid } = useServices();
  const commit = useCommit();
  const [query, setQuery] = useState('');

  const parsedName = tagNameSchema.safeParse(query);
  const normalizedQuery = normalizeName(query);
  const sameNameTag = tags.find((tag) => normalizeName(tag.name) === normalizedQuery);
  const isFull = selectedIds.length >= LIMITS.tagsPerRecord;

  function selectTags(tagIds: string[]) {
    setSelectedIds(tagIds);
    onChange(tagIds);
  }

  function submitName() {
    if (!parsedName.success || isFull) return;
    const tagId = sameNameTag?.id ?? createUuid();
    const color = getColorByIndex(tags.length);
    if (!sameNameTag && !commit([draftCreation(entity, tagId, { name: parsedName.data, color })])) return;
    selectTags([...new Set([...selectedIds, tagId])]);
    setQuery('');
  }

  const options: Option[] = sortByName(tags)
    .filter((tag) => normalizeName(tag.name).includes(normalizedQuery))
    .map((tag) => {
      const isSelected = selectedIds.includes(tag.id);
      return {
        id: tag.id,
        label: tag.name,
        leading: <OptionDot color={tag.color} />,
        isSelected,
        isDisabled: isFull && !isSelected,
        onPress: () => selectTags(isSelected ? selectedIds.filter((id) => id !== tag.id) : [...selectedIds, tag.id]),
      };
    });
  if (parsedName.success && !sameNameTag) {
    const label = `Create “${parsedName.data}”`;
    options.unshift({ id: 'create', label, icon: 'add', hasChevron: false, isDisabled: isFull, onPress: submitName });
  }

  return (
    <>
      <TextField
        label={`Find or create a ${entity}`}
        placeholder={`Find or create a ${entity}`}
        isLabelHidden
        icon="search"
        returnKeyType="done"
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={submitName}
        error={query.trim() === '' ? undefined : parsedName.error?.issues[0]?.message}
      />
      <OptionList options={options} />
      {tags.length === 0 && query === '' && (
        <Text color="textSecondary">Type a name to create your first {entity}.</Text>
      )}
      <Button label="Done" onPress={() => onDone(selectedIds)} />
    </>
  );
}
