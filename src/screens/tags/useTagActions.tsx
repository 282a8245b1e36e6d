import {
  draftCreation,
  draftDeletion,
  draftEdit,
  normalizeName,
  tagNameSchema,
  type TagSummary,
} from '@daymark/domain';

import { NameForm } from '../../components/form/NameForm';
import { useOverlay } from '../../components/overlay/useOverlay';
import { useCommit } from '../../hooks/useCommit';
import { useServices } from '../../services/ServicesContext';
import { useRecords } from '../../store/hooks';
import { selectChangedFields } from '../../store/projects/changedFields';
import { getColorByIndex } from '../../store/projects/colorByIndex';

export type TagEntity = 'category' | 'label';

const DELETION_NOTES: Record<TagEntity, string> = { category: 'Its tasks are kept', label: 'Its projects are kept' };

export function useTagActions(entity: TagEntity) {
  const { createUuid } = useServices();
  const { showMenu, showSheet } = useOverlay();
  const commit = useCommit();
  const tags = useRecords(entity);

  /** Creates a tag when `tag` is absent. */
  function showTagForm(tag?: TagSummary) {
    const otherNames = tags.filter(({ id }) => id !== tag?.id).map(({ name }) => normalizeName(name));
    const nameSchema = tagNameSchema.refine(
      (name) => name === tag?.name || !otherNames.includes(normalizeName(name)),
      `You already have a ${entity} with this name.`,
    );
    const initialValues = {
      name: tag?.name ?? '',
      color: tag?.color ?? getColorByIndex(tags.length),
    };
    const draftTag = (values: typeof initialValues) =>
      tag ? draftEdit(entity, tag.id, selectChangedFields(tag, values)) : draftCreation(entity, createUuid(), values);

    showSheet({
      title: `${tag ? 'Edit' : 'New'} ${entity}`,
      render: (closeSheet) => (
        <NameForm
          initialValues={initialValues}
          nameSchema={nameSchema}
          submitLabel={tag ? 'Save' : `Create ${entity}`}
          onSubmit={(values) => commit([draftTag(values)]) && closeSheet()}
        />
      ),
    });
  }

  function showTagMenu(tag: TagSummary, onDeleted?: () => void) {
    // Tasks and projects keep the id, so an undo brings the tag back everywhere with one change.
    function deleteTag() {
      if (commit([draftDeletion(entity, tag.id)], { undoMessage: `Deleted ${tag.name}` })) onDeleted?.();
    }

    showMenu({
      title: tag.name,
      items: [
        { label: 'Rename or recolour', icon: 'pencil-outline', onPress: () => showTagForm(tag) },
        {
          label: 'Delete',
          description: DELETION_NOTES[entity],
          icon: 'trash-outline',
          isDestructive: true,
          onPress: deleteTag,
        },
      ],
    });
  }

  return { showTagForm, showTagMenu };
}
