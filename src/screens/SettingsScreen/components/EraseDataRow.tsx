import {useSetAtom} from 'jotai';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {LinkRow} from '@/components/ui/LinkRow';
import {useToast} from '@/hooks/useToast';
import {DestructiveActionSheet} from '@/modals/DestructiveActionSheet';
import {eraseUserDataAtom} from '@/offline/eraseUserData';

export function EraseDataRow() {
  const {t} = useTranslation('settings', {keyPrefix: 'erase'});
  const showToast = useToast();
  const eraseUserData = useSetAtom(eraseUserDataAtom);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function eraseData() {
    setIsSheetOpen(false);
    eraseUserData().then(
      () => showToast(t('done')),
      () => showToast(t('failed')),
    );
  }

  return (
    <>
      <LinkRow
        color="danger"
        icon={Trash}
        title={t('row')}
        onPress={() => setIsSheetOpen(true)}
      />
      <DestructiveActionSheet
        confirmLabel={t('confirm')}
        isOpen={isSheetOpen}
        message={t('message')}
        title={t('title')}
        onClose={() => setIsSheetOpen(false)}
        onConfirm={eraseData}
      />
    </>
  );
}
