import { displayNameSchema, draftEdit, type User } from '@daymark/domain';

import { NameForm } from '../../components/form/NameForm';
import { useOverlay } from '../../components/overlay/useOverlay';
import { SettingsRow } from '../../components/SettingsRow';
import { formatDuration } from '../../format';
import { useCommit } from '../../hooks/useCommit';
import { useAppearance } from '../../theme';
import { WorkingTimeForm } from './WorkingTimeForm';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System', icon: 'phone-portrait-outline' },
  { value: 'light', label: 'Light', icon: 'sunny-outline' },
  { value: 'dark', label: 'Dark', icon: 'moon-outline' },
] as const;

export function AppearanceRow() {
  const { showMenu } = useOverlay();
  const { appearance, setAppearance } = useAppearance();
  const items = APPEARANCE_OPTIONS.map(({ value, label, icon }) => ({
    label,
    icon,
    isSelected: value === appearance,
    onPress: () => setAppearance(value),
  }));
  return (
    <SettingsRow
      icon="contrast-outline"
      label="Appearance"
      value={items.find((item) => item.isSelected)?.label}
      onPress={() => showMenu({ title: 'Appearance', items })}
    />
  );
}

export function WorkingTimeRow({ user }: { user: User }) {
  const { showSheet } = useOverlay();
  const showForm = () =>
    showSheet({
      title: 'Hours in my day',
      message: 'The time you have for tasks, after meetings and breaks. Today measures your plan against it.',
      render: (closeSheet) => <WorkingTimeForm onDone={closeSheet} />,
    });
  return (
    <SettingsRow
      icon="hourglass-outline"
      label="Hours in my day"
      value={formatDuration(user.dailyCapacityMin)}
      onPress={showForm}
    />
  );
}

export function DisplayNameRow({ user }: { user: User }) {
  const { showSheet } = useOverlay();
  const commit = useCommit();
  const showForm = () =>
    showSheet({
      title: 'Your name',
      message: 'Shown to the people you share projects with.',
      render: (closeSheet) => (
        <NameForm
          initialValues={{ name: user.displayName }}
          nameSchema={displayNameSchema}
          submitLabel="Save"
          onSubmit={({ name }) => {
            if (commit([draftEdit('user', user.id, { displayName: name })])) closeSheet();
          }}
        />
      ),
    });
  return <SettingsRow icon="person-outline" label="Name" value={user.displayName} onPress={showForm} />;
}
