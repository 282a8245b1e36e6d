import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Text } from '../Text';

/** The error of a control that has no place for its own. Renders nothing without `message`. */
export function FieldError({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" variant="metadata" color="danger">
      {message}
    </Text>
  );
}
