import {Screen} from '@/components/ui/Screen';
import {ScreenHeader} from '@/components/ui/ScreenHeader';

export function OfflineRegionsScreen() {
  return (
    <Screen>
      <ScreenHeader />
    </Screen>
  );
}
