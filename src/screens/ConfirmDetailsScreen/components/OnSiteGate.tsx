import Footprints from 'lucide-react-native/icons/footprints';
import Locate from 'lucide-react-native/icons/locate';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '@/components/ui/EmptyState';
import {ScreenBody} from '@/components/ui/ScreenBody';
import {ScreenFooter} from '@/components/ui/ScreenFooter';
import {useFormatters} from '@/hooks/useFormatters';
import {useRestroomName} from '@/hooks/useRestroomName';
import type {Restroom} from '@/models/apiTypes';
import {ON_SITE_RADIUS_METERS} from '@/models/proximity';

import {useOnSiteCheck} from '../useOnSiteCheck';
import {OffSiteAction} from './OffSiteAction';

const STATUS_ICONS = {
  locating: LocateFixed,
  noAccess: MapPinOff,
  approximate: Locate,
  noFix: LocateOff,
  inaccurate: Locate,
  tooFar: Footprints,
};

interface OnSiteGateProps {
  restroom: Restroom;
  children: ReactNode;
}

/** Shows `children` once the phone has been at `restroom`, and until then what is missing. */
export function OnSiteGate({restroom, children}: OnSiteGateProps) {
  const {t} = useTranslation('contributions', {keyPrefix: 'confirm'});
  const {formatDistance} = useFormatters();
  const name = useRestroomName(restroom);
  const status = useOnSiteCheck(restroom);
  if (status === 'onSite') {
    return children;
  }
  return (
    <>
      <ScreenBody>
        <EmptyState
          icon={STATUS_ICONS[status]}
          message={t(`${status}.message`, {
            name,
            limit: formatDistance(ON_SITE_RADIUS_METERS),
          })}
          title={t(`${status}.title`)}
        />
      </ScreenBody>
      <ScreenFooter hasDivider={false}>
        <OffSiteAction restroom={restroom} status={status} />
      </ScreenFooter>
    </>
  );
}
