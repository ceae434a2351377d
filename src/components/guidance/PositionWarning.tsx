import LocateOff from 'lucide-react-native/icons/locate-off';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/ui/Button';
import {useLocationAccess} from '@/hooks/useLocationAccess';
import {isAccurateFix, MAX_FIX_AGE_MS} from '@/models/fixQuality';
import type {PositionFix} from '@/models/geometry';

import {useHasTimePassed} from './useHasTimePassed';
import {WarningNotice} from './WarningNotice';

export function PositionWarning({position}: {position: PositionFix}) {
  const {t} = useTranslation('guidance');
  const {access, needsSystemSettings, enableLocation} = useLocationAccess();
  const isStale = useHasTimePassed(position.timestampMs + MAX_FIX_AGE_MS);

  if (access === 'approximate') {
    return (
      <>
        <WarningNotice icon={LocateOff} message={t('notice.approximate')} />
        <Button
          isCompact
          label={t(
            needsSystemSettings ? 'location.openSettings' : 'notice.usePrecise',
          )}
          variant="secondary"
          onPress={enableLocation}
        />
      </>
    );
  }
  if (isStale || !isAccurateFix(position)) {
    return (
      <WarningNotice
        icon={LocateOff}
        message={t(isStale ? 'notice.staleFix' : 'notice.inaccurateFix')}
      />
    );
  }
  return null;
}
