import { draftCreation, projectNameSchema, tagNameSchema } from '@daymark/domain';

import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { useCommit } from '../../hooks/useCommit';
import { useServices } from '../../services/ServicesContext';
import { getColorByIndex } from '../../store/projects/colorByIndex';

interface CreateReferenceChipProps {
  entity: 'project' | 'category';
  name: string;
  existingCount: number;
  onCreated: () => void;
}

const NAME_SCHEMAS = { project: projectNameSchema, category: tagNameSchema };
/** An issue or phone number, such as `#42` or `+44`. */
const STARTS_WITH_DIGIT = /^\d/;

/** Creates the project or category that the text names and that does not exist yet. */
export function CreateReferenceChip({ entity, name, existingCount, onCreated }: CreateReferenceChipProps) {
  const commit = useCommit();
  const { createUuid } = useServices();
  if (STARTS_WITH_DIGIT.test(name) || !NAME_SCHEMAS[entity].safeParse(name).success) return null;

  function createRecord() {
    if (commit([draftCreation(entity, createUuid(), { name, color: getColorByIndex(existingCount) })])) onCreated();
  }

  return (
    <ChipRow isScrollable>
      <Chip icon="add" label={`Create ${entity} “${name}”`} isSelected onPress={createRecord} />
    </ChipRow>
  );
}
