import {Text} from '@/components/ui/Text';
import {useAnnouncement} from '@/hooks/useAnnouncement';

export function FieldError({message}: {message: string | undefined}) {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <Text className="mt-2" color="danger" variant="secondary" weight="medium">
      {message}
    </Text>
  );
}
