import {useTranslation} from 'react-i18next';

import {Button} from '@/components/ui/Button';
import {Sheet, type SheetControlProps} from '@/components/ui/Sheet';
import {Text} from '@/components/ui/Text';

interface DestructiveActionSheetProps extends SheetControlProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
}

/** Asks before an action that cannot be undone. */
export function DestructiveActionSheet({
  isOpen,
  onClose,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
}: DestructiveActionSheetProps) {
  const {t} = useTranslation();
  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <Text color="muted">{message}</Text>
      <Button
        className="mt-6"
        label={confirmLabel}
        variant="danger"
        onPress={onConfirm}
      />
      <Button
        className="mt-2"
        label={cancelLabel ?? t('cancel')}
        variant="secondary"
        onPress={onClose}
      />
    </Sheet>
  );
}
