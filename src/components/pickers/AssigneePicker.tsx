import type { ProjectMember } from '@daymark/domain';

import { useWorkspace } from '../../store/hooks';
import { Avatar } from '../Avatar';
import { type Option, OptionList } from './OptionList';

interface AssigneePickerProps {
  members: readonly ProjectMember[];
  /** `undefined` selects nothing. */
  assigneeId: string | null | undefined;
  onSelect: (assigneeId: string | null) => void;
}

export function AssigneePicker({ members, assigneeId, onSelect }: AssigneePickerProps) {
  const currentUserId = useWorkspace().userId;
  const sortedMembers = [...members].sort(
    (first, second) =>
      Number(second.userId === currentUserId) - Number(first.userId === currentUserId) ||
      first.displayName.localeCompare(second.displayName),
  );
  const options: Option[] = [
    ...sortedMembers.map(({ userId, displayName, email }) => ({
      id: userId,
      label: userId === currentUserId ? 'You' : displayName,
      description: email,
      leading: <Avatar userId={userId} name={displayName} isCurrentUser={userId === currentUserId} />,
      isSelected: userId === assigneeId,
      onPress: () => onSelect(userId),
    })),
    {
      id: 'nobody',
      label: 'Nobody',
      icon: 'person-outline',
      isSelected: assigneeId === null,
      onPress: () => onSelect(null),
    },
  ];
  return <OptionList options={options} />;
}
