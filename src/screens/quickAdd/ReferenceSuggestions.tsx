import { filterByNamePrefix, type NamedRecord } from '@daymark/domain';

import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { useRecords } from '../../store/hooks';
import { CreateReferenceChip } from './CreateReferenceChip';
import type { QuickAddController } from './useQuickAdd';

const UNFINISHED_REFERENCE = /(?:^|\s)([+#@])(\S*)$/;
const MAX_SUGGESTION_COUNT = 8;

/** Completes a final `+project`, `#category` or `@name` that matches no single record yet, or offers to create it. */
export function ReferenceSuggestions({ quickAdd }: { quickAdd: QuickAddController }) {
  const { text, matches, fields, projects, categories, setText } = quickAdd;
  const allProjects = useRecords('project');
  const [, sigil, prefix] = UNFINISHED_REFERENCE.exec(text) ?? [];
  if (sigil === undefined || prefix === undefined || matches.at(-1)?.end === text.length) return null;

  const members = projects.find((project) => project.shared && project.id === fields.projectId)?.members ?? [];
  const recordsBySigil: Record<string, readonly NamedRecord[]> = {
    '+': projects,
    '#': categories,
    '@': members.map((member) => ({ id: member.userId, name: member.displayName })),
  };
  const suggestions = filterByNamePrefix(recordsBySigil[sigil] ?? [], prefix).slice(0, MAX_SUGGESTION_COUNT);
  if (suggestions.length === 0) {
    // An archived or read-only project is not suggested, and must not be created a second time.
    const isExistingProject = sigil === '+' && filterByNamePrefix(allProjects, prefix).length > 0;
    if (sigil === '@' || isExistingProject) return null;
    return (
      <CreateReferenceChip
        entity={sigil === '+' ? 'project' : 'category'}
        name={prefix}
        existingCount={sigil === '+' ? projects.length : categories.length}
        onCreated={() => setText(`${text} `)}
      />
    );
  }

  return (
    <ChipRow isScrollable>
      {suggestions.map(({ id, name }) => (
        <Chip
          key={id}
          label={sigil + name}
          isSelected
          onPress={() => setText(`${text.slice(0, text.length - prefix.length)}${name} `)}
        />
      ))}
    </ChipRow>
  );
}
