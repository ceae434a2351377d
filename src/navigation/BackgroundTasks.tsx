import {useAppSwitcherCover} from '@/hooks/useAppSwitcherCover';
import {useConnectivityMonitor} from '@/hooks/useConnectivityMonitor';
import {useContributionSync} from '@/hooks/useContributionSync';
import {useEntitlementSync} from '@/hooks/useEntitlementSync';
import {useQuickAction} from '@/hooks/useQuickAction';

/** Work that continues on every screen. It has no children, so its state changes re-render nothing. */
export function BackgroundTasks() {
  useAppSwitcherCover();
  useConnectivityMonitor();
  // The store check starts first, so that queued confirmations get a renewal's weight.
  useEntitlementSync();
  useContributionSync();
  useQuickAction();
  return null;
}
