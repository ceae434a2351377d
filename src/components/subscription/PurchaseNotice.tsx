import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import {useTranslation} from 'react-i18next';

import {Notice} from '@/components/ui/Notice';
import {useAnnouncement} from '@/hooks/useAnnouncement';

import type {PurchaseOutcome} from './usePurchase';

const NOTICE_STYLES = {
  pending: {icon: Clock, tone: 'warning'},
  unverified: {icon: Clock, tone: 'warning'},
  failed: {icon: CircleAlert, tone: 'danger'},
  refused: {icon: CircleAlert, tone: 'danger'},
  nothingToRestore: {icon: Info, tone: 'neutral'},
} as const;

export function PurchaseNotice({outcome}: {outcome: PurchaseOutcome}) {
  const {t} = useTranslation('subscription');
  const message = t(`outcome.${outcome}`);
  useAnnouncement(message);
  return (
    <Notice className="mb-3" message={message} {...NOTICE_STYLES[outcome]} />
  );
}
