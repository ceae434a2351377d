import LocateOff from 'lucide-react-native/icons/locate-off';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/ui/Button';
import {useIsFixStale} from '@/hooks/useIsFixStale';
import {useLocationAccess} from '@/hooks/useLocationAccess';
import {isAccurateFix} from '@/models/fixQuality';
import type {PositionFix} from '@/models/geometry';

import {WarningNotice} from '../WarningNotice';

export function PositionWarning({position}: {position: PositionFix}) {
  const {t} = useTranslation('guidance');
  const {access, needsSystemSettings, enableLocation} = useLocationAccess();
  const isStale = useIsFixStale(position);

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
