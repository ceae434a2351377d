import {clsx} from 'clsx';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/ui/Button';
import {Text} from '@/components/ui/Text';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {SHADOWS} from '@/theme/tokens';

import type {MapResults} from '../useMapResults';

export function StatusPill({
  results: {status, isLoading, hiddenSummary},
  className,
}: {
  results: MapResults;
  className?: string;
}) {
  const {t} = useTranslation('map');
  const progressMessage = isLoading ? t('status.loading') : hiddenSummary;
  const message = status ? t(`status.${status.kind}.title`) : progressMessage;
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View
      className={clsx(
        'mb-2 max-w-[92%] flex-row flex-wrap items-center justify-center self-center rounded-[24px] bg-surface px-4',
        className,
      )}
      style={SHADOWS.floating}>
      <Text
        className="shrink py-2 text-center"
        variant="secondary"
        weight="medium">
        {message}
      </Text>
      {status && (
        <Button
          className="-mr-4"
          label={t(`status.${status.kind}.action`)}
          variant="plain"
          onPress={status.onAction}
        />
      )}
    </View>
  );
}
