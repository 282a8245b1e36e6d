import { useState } from 'react';

import { Button } from '../../components/Button';
import { TagPicker } from '../../components/pickers/TagPicker';
import { useRecords } from '../../store/hooks';

interface LabelPickerProps {
  initialIds: readonly string[];
  onChange: (labelIds: string[]) => void;
  onDone: () => void;
}

/** A sheet's content that chooses a project's labels and can create one. */
export function LabelPicker({ initialIds, onChange, onDone }: LabelPickerProps) {
  const labels = useRecords('label');
  const [selectedIds, setSelectedIds] = useState(initialIds);

  function selectLabels(labelIds: string[]) {
    setSelectedIds(labelIds);
    onChange(labelIds);
  }

  return (
    <>
      <TagPicker entity="label" tags={labels} selectedIds={selectedIds} onChange={selectLabels} />
      <Button label="Done" onPress={onDone} />
    </>
  );
}
