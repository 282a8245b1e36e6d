import { useState } from 'react';

import { useCategories } from '../../store/hooks';
import { Button } from '../Button';
import { TagPicker } from './TagPicker';

interface CategoryPickerProps {
  initialIds: readonly string[];
  onChange: (categoryIds: string[]) => void;
  onDone: (categoryIds: string[]) => void;
}

export function CategoryPicker({ initialIds, onChange, onDone }: CategoryPickerProps) {
  const categories = useCategories();
  const [selectedIds, setSelectedIds] = useState([...initialIds]);

  function handleChange(categoryIds: string[]) {
    setSelectedIds(categoryIds);
    onChange(categoryIds);
  }

  return (
    <>
      <TagPicker entity="category" tags={categories} selectedIds={selectedIds} onChange={handleChange} />
      <Button label="Done" onPress={() => onDone(selectedIds)} />
    </>
  );
}
