import {Screen} from '@/components/ui/Screen';
import {ScreenHeader} from '@/components/ui/ScreenHeader';

export function SelectRegionScreen() {
  return (
    <Screen>
      <ScreenHeader />
    </Screen>
  );
}
