import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';

import {Badge} from '@/components/ui/Badge';
import {Touchable} from '@/components/ui/Touchable';
import {isStepFreeRouteMissing} from '@/models/guidance/guidancePhase';
import {joinForSpeech} from '@/utils/joinText';

import type {TripProps} from '../types';

const BADGE_STYLES = {
  off: {icon: Square, tone: 'neutral'},
  on: {icon: SquareCheck, tone: 'brand'},
  missing: {icon: TriangleAlert, tone: 'warning'},
} as const;

export function StepFreeSwitch({trip, controller}: Omit<TripProps, 'purpose'>) {
  const {t} = useTranslation('guidance', {keyPrefix: 'stepFree'});
  const isOn = trip.preferences.variant === 'stepFree';
  const onStatus = isStepFreeRouteMissing(trip) ? 'missing' : 'on';
  const status = isOn ? onStatus : 'off';
  return (
    <Touchable
      accessibilityLabel={joinForSpeech([t('off'), isOn && t(status)])}
      accessibilityRole="switch"
      aria-checked={isOn}
      className="min-h-12 max-w-full justify-center"
      onPress={() => controller.toggleStepFree()}>
      <Badge label={t(status)} {...BADGE_STYLES[status]} />
    </Touchable>
  );
}
