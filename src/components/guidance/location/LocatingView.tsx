import Locate from 'lucide-react-native/icons/locate';
import {useTranslation} from 'react-i18next';

import {useHasTimedOut} from '@/hooks/useHasTimedOut';

import {StatusView} from '../StatusView';

const SLOW_FIX_MS = 8000;

export function LocatingView() {
  const {t} = useTranslation('guidance', {keyPrefix: 'location'});
  const status = useHasTimedOut(true, SLOW_FIX_MS) ? 'slow' : 'locating';
  return (
    <StatusView
      isBusy
      icon={Locate}
      message={t(`${status}.message`)}
      title={t(`${status}.title`)}
    />
  );
}
