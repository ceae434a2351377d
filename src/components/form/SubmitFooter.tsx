import {useAtomValue} from 'jotai';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {useTranslation} from 'react-i18next';

import {isOnlineAtom} from '@/atoms/connectivity';
import {Button} from '@/components/ui/Button';
import {Notice} from '@/components/ui/Notice';
import {ScreenFooter} from '@/components/ui/ScreenFooter';
import {Text} from '@/components/ui/Text';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {useIsLargeText} from '@/hooks/useIsLargeText';
import {useRefusalReason} from '@/hooks/useRefusalReason';

import type {Submission} from './useSubmission';

interface SubmitFooterProps {
  submission: Submission;
  label: string;
  /** An error of the form as a whole. */
  errorMessage?: string;
  onSubmit: () => void;
}

export function SubmitFooter({
  submission: {status, refusal},
  label,
  errorMessage,
  onSubmit,
}: SubmitFooterProps) {
  const {t} = useTranslation('contributions');
  const isOnline = useAtomValue(isOnlineAtom);
  const isLargeText = useIsLargeText();
  const getRefusalReason = useRefusalReason();
  const message = errorMessage ?? (refusal && getRefusalReason(refusal));
  useAnnouncement(message);
  useAnnouncement(isOnline ? null : t('form.offline'));
  return (
    <ScreenFooter>
      {message !== undefined && (
        <Notice
          className="mb-3"
          icon={CircleAlert}
          message={message}
          tone="danger"
        />
      )}
      {message === undefined && !isOnline && !isLargeText && (
        <Text
          className="mb-2 text-center"
          color="muted"
          variant="badge"
          weight="regular">
          {t('form.offline')}
        </Text>
      )}
      <Button
        isLoading={status !== 'editing'}
        label={label}
        onPress={onSubmit}
      />
    </ScreenFooter>
  );
}
