import MapPinned from 'lucide-react-native/icons/map-pinned';
import {useTranslation} from 'react-i18next';

import {Notice} from '@/components/ui/Notice';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {useRestroomName} from '@/hooks/useRestroomName';
import type {Restroom} from '@/models/apiTypes';

export function DuplicateNotice({restroom}: {restroom: Restroom}) {
  const {t} = useTranslation('contributions');
  const message = t('add.duplicate.notice', {name: useRestroomName(restroom)});
  useAnnouncement(message);
  return (
    <Notice
      className="mt-3"
      icon={MapPinned}
      message={message}
      tone="warning"
    />
  );
}
