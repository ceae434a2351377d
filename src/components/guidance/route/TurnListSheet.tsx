import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ListRow} from '@/components/ui/ListRow';
import {Sheet, type SheetControlProps} from '@/components/ui/Sheet';
import {useFormatters} from '@/hooks/useFormatters';
import {
  getRemainingMeters,
  getRemainingSeconds,
  getRemainingSteps,
  type RouteProgress,
} from '@/models/guidance/routeProgress';
import {joinForDisplay} from '@/utils/joinText';

import {useGuidanceText} from '../useGuidanceText';
import {MANEUVER_ICONS} from './maneuverIcons';

export function TurnListSheet({
  progress,
  ...controlProps
}: SheetControlProps & {progress: RouteProgress}) {
  const {t} = useTranslation('guidance');
  const {formatDistance, formatDuration} = useFormatters();
  const {getInstruction} = useGuidanceText();
  return (
    <Sheet
      {...controlProps}
      subtitle={joinForDisplay([
        formatDuration(getRemainingSeconds(progress)),
        formatDistance(getRemainingMeters(progress)),
      ])}
      title={t('turns')}>
      {getRemainingSteps(progress).map(step => (
        <View key={progress.path.steps.indexOf(step)} accessible>
          <ListRow
            isProminent
            description={
              step.distanceMeters > 0
                ? formatDistance(step.distanceMeters)
                : undefined
            }
            icon={MANEUVER_ICONS[step.maneuver]}
            title={getInstruction(step)}
          />
        </View>
      ))}
    </Sheet>
  );
}
