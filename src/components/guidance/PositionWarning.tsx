import LocateOff from 'lucide-react-native/icons/locate-off';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/ui/Button';
import {useLocationAccess} from '@/hooks/useLocationAccess';
import {isAccurateFix, MAX_FIX_AGE_MS} from '@/models/fixQuality';
import type {PositionFix} from '@/models/geometry';
import {useServices} from '@/services/ServicesContext';

import {useHasTimePassed} from './useHasTimePassed';
import {WarningNotice} from './WarningNotice';

export function PositionWarning({position}: {position: PositionFix}) {
  const {t} = useTranslation('guidance');
  const {location} = useServices();
  const {access, requestAccess} = useLocationAccess();
  const [hasPrompted, setHasPrompted] = useState(false);
  const isStale = useHasTimePassed(position.timestampMs + MAX_FIX_AGE_MS);

  async function enablePreciseLocation() {
    if (hasPrompted) {
      await location.openSettings('approximate');
    } else {
      await requestAccess();
      setHasPrompted(true);
    }
  }

  if (access === 'approximate') {
    return (
      <>
        <WarningNotice icon={LocateOff} message={t('notice.approximate')} />
        <Button
          isCompact
          label={t(hasPrompted ? 'location.openSettings' : 'notice.usePrecise')}
          variant="secondary"
          onPress={enablePreciseLocation}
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
