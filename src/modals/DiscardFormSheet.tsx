import {useTranslation} from 'react-i18next';

import type {ContributionForm} from '@/components/form/useContributionForm';

import {DestructiveActionSheet} from './DestructiveActionSheet';

export function DiscardFormSheet({
  form: {blockedAction, keepEditing, leaveForm},
}: {
  form: ContributionForm;
}) {
  const {t} = useTranslation('contributions', {keyPrefix: 'form'});
  return (
    <DestructiveActionSheet
      cancelLabel={t('keepEditing')}
      confirmLabel={t('discard')}
      isOpen={blockedAction !== null}
      message={t('discardMessage')}
      title={t('discardTitle')}
      onClose={keepEditing}
      onConfirm={() => blockedAction && leaveForm(blockedAction)}
    />
  );
}
