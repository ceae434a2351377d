import {Screen} from '@/components/ui/Screen';
import {ScreenHeader} from '@/components/ui/ScreenHeader';

export function SocialDiscretionScreen() {
  return (
    <Screen>
      <ScreenHeader />
    </Screen>
  );
}
