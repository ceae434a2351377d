import {Screen} from '@/components/ui/Screen';
import {ScreenHeader} from '@/components/ui/ScreenHeader';

export function SubscriptionScreen() {
  return (
    <Screen>
      <ScreenHeader />
    </Screen>
  );
}
