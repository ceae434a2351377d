import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {useIsScreenActive} from '@/hooks/useIsScreenActive';
import {useLocationAccess} from '@/hooks/useLocationAccess';

import {StatusView} from '../StatusView';
import type {GuidancePurpose} from '../types';

/** Android's quick settings switch location on without any event reaching the app. */
const ACCESS_POLL_INTERVAL_MS = 1000;

export function LocationRequiredView({purpose}: {purpose: GuidancePurpose}) {
  const {t} = useTranslation('guidance', {keyPrefix: 'location'});
  const {access, needsSystemSettings, enableLocation, refreshAccess} =
    useLocationAccess();
  const shouldPoll = useIsScreenActive() && access === 'servicesOff';

  useEffect(() => {
    if (!shouldPoll) {
      return;
    }
    const interval = setInterval(refreshAccess, ACCESS_POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [refreshAccess, shouldPoll]);

  return (
    <StatusView
      action={{
        label: t(needsSystemSettings ? 'openSettings' : 'allow'),
        onPress: enableLocation,
      }}
      icon={MapPinOff}
      message={t(
        access === 'blocked' || access === 'servicesOff' ? access : 'canPrompt',
      )}
      title={t(`title.${purpose}`)}
    />
  );
}
