import { useState } from 'react';

import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { FieldGroup } from '../../components/form/FieldGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { Switch } from '../../components/Switch';
import type { TaskFilter } from '../../store/projects/taskFilter';
import type { FilterGroup } from './useFilterGroups';

interface TaskFilterFormProps {
  groups: FilterGroup[];
  initialFilter: TaskFilter;
  onChange: (filter: TaskFilter) => void;
  onDone: () => void;
}

/** A sheet's content. Each choice applies at once to the list behind it. */
export function TaskFilterForm({ groups, initialFilter, onChange, onDone }: TaskFilterFormProps) {
  const [filter, setFilter] = useState(initialFilter);

  function updateFilter(patch: Partial<TaskFilter>) {
    setFilter({ ...filter, ...patch });
    onChange({ ...filter, ...patch });
  }

  return (
    <>
      {groups.map(({ field, title, hint, options }) => (
        <FieldGroup key={field} label={title} hint={hint}>
          <ChipRow>
            {options.map(({ id, name, color }) => (
              <Chip
                key={id}
                label={name}
                dotColor={color}
                isSelected={filter[field] === id}
                onPress={() => updateFilter({ [field]: filter[field] === id ? null : id })}
              />
            ))}
          </ChipRow>
        </FieldGroup>
      ))}
      <SettingsRow
        label="Show completed"
        inset={0}
        trailing={
          <Switch
            label="Show completed"
            value={filter.includesCompleted}
            onValueChange={(includesCompleted) => updateFilter({ includesCompleted })}
          />
        }
      />
      <Button label="Done" onPress={onDone} />
    </>
  );
}
