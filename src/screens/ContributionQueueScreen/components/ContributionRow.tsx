import {useAtomValue} from 'jotai';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import {useTranslation} from 'react-i18next';

import {nowMsAtom} from '@/atoms/appState';
import {ListRow} from '@/components/ui/ListRow';
import {useFormatters} from '@/hooks/useFormatters';
import {useRestroomName} from '@/hooks/useRestroomName';
import type {Contribution} from '@/models/contributions';
import {joinForDisplay} from '@/utils/joinText';

const KIND_ICONS = {
  newRestroom: MapPinPlus,
  confirmation: ListChecks,
  closedReport: Flag,
  hours: Clock,
};

export function ContributionRow({
  contribution: {kind, restroom, createdAtMs},
}: {
  contribution: Contribution;
}) {
  const {t} = useTranslation('contributions', {keyPrefix: 'queue'});
  const {formatAge} = useFormatters();
  const name = useRestroomName(restroom);
  const age = formatAge(createdAtMs, useAtomValue(nowMsAtom));
  return (
    <ListRow
      isProminent
      description={joinForDisplay([t(`kind.${kind}`), t('savedAge', {age})])}
      icon={KIND_ICONS[kind]}
      title={name}
    />
  );
}
