import { normalizeName } from '@daymark/domain';
import { useState } from 'react';

import { TextField } from '../form/TextField';
import { Text } from '../Text';
import { OptionDot } from './OptionDot';
import { type Option, OptionList } from './OptionList';
import { useTargetProjects } from './useTargetProjects';

interface ProjectPickerProps {
  /** `null` is the Inbox; `undefined` selects nothing. */
  projectId: string | null | undefined;
  onSelect: (projectId: string | null) => void;
}

const MIN_SEARCHABLE_COUNT = 8;

export function ProjectPicker({ projectId, onSelect }: ProjectPickerProps) {
  const projects = useTargetProjects();
  const [query, setQuery] = useState('');

  const inboxOption: Option = {
    id: 'inbox',
    label: 'Inbox',
    icon: 'file-tray-outline',
    isSelected: projectId === null,
    onPress: () => onSelect(null),
  };
  const projectOptions = projects.map((project) => ({
    id: project.id,
    label: project.name,
    description: project.shared ? 'Shared' : undefined,
    leading: <OptionDot color={project.color} />,
    isSelected: project.id === projectId,
    onPress: () => onSelect(project.id),
  }));
  const options = [inboxOption, ...projectOptions].filter(({ label }) =>
    normalizeName(label).includes(normalizeName(query)),
  );

  return (
    <>
      {projects.length >= MIN_SEARCHABLE_COUNT && (
        <TextField
          label="Find a project"
          placeholder="Find a project"
          isLabelHidden
          icon="search"
          value={query}
          onChangeText={setQuery}
        />
      )}
      <OptionList options={options} />
      {options.length === 0 && <Text color="textSecondary">No project has that name.</Text>}
      {projects.length === 0 && <Text color="textSecondary">Projects that you create will be listed here.</Text>}
    </>
  );
}
