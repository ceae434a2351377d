import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {EmergencyButton} from '@/components/EmergencyButton';
import {Button} from '@/components/ui/Button';
import {EmptyState} from '@/components/ui/EmptyState';
import {QuickHideButton} from '@/components/ui/QuickHideButton';
import {Screen} from '@/components/ui/Screen';
import {ScreenBody} from '@/components/ui/ScreenBody';
import {ScreenFooter} from '@/components/ui/ScreenFooter';

export type RestartRoute = 'Map' | 'Emergency';

export function CrashFallback({
  onRestart,
}: {
  onRestart: (route: RestartRoute) => void;
}) {
  const {t} = useTranslation('common', {keyPrefix: 'crash'});
  return (
    <Screen>
      <View className="items-end px-1">
        <QuickHideButton />
      </View>
      <ScreenBody>
        <EmptyState
          icon={TriangleAlert}
          message={t('message')}
          title={t('title')}>
          <Button
            label={t('restart')}
            variant="secondary"
            onPress={() => onRestart('Map')}
          />
        </EmptyState>
      </ScreenBody>
      <ScreenFooter hasDivider={false}>
        <EmergencyButton onPress={() => onRestart('Emergency')} />
      </ScreenFooter>
    </Screen>
  );
}
