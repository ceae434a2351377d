import Locate from 'lucide-react-native/icons/locate';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {StatusView} from './StatusView';
import {useHasTimePassed} from './useHasTimePassed';

const SLOW_FIX_MS = 8000;

export function LocatingView() {
  const {t} = useTranslation('guidance', {keyPrefix: 'location'});
  const [startedAtMs] = useState(() => Date.now());
  const status = useHasTimePassed(startedAtMs + SLOW_FIX_MS)
    ? 'slow'
    : 'locating';
  return (
    <StatusView
      isBusy
      icon={Locate}
      message={t(`${status}.message`)}
      title={t(`${status}.title`)}
    />
  );
}
