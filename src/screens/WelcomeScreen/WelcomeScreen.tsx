import {clsx} from 'clsx';
import Info from 'lucide-react-native/icons/info';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppLogo} from '@/components/ui/AppLogo';
import {Button} from '@/components/ui/Button';
import {Notice} from '@/components/ui/Notice';
import {QuickHideButton} from '@/components/ui/QuickHideButton';
import {Screen} from '@/components/ui/Screen';
import {ScreenBody} from '@/components/ui/ScreenBody';
import {ScreenFooter} from '@/components/ui/ScreenFooter';
import {Text} from '@/components/ui/Text';
import {useCompleteFirstRun} from '@/hooks/useCompleteFirstRun';
import {useIsCompactLayout} from '@/hooks/useIsCompactLayout';
import type {ScreenProps} from '@/navigation/types';

import {PrivacyPoint} from './components/PrivacyPoint';

export function WelcomeScreen({navigation}: ScreenProps<'Welcome'>) {
  const {t} = useTranslation('profile', {keyPrefix: 'welcome'});
  const completeFirstRun = useCompleteFirstRun();
  const isCompactLayout = useIsCompactLayout();
  return (
    <Screen>
      <ScreenBody>
        <View
          className={clsx(
            'flex-row items-start justify-between',
            isCompactLayout ? 'mb-4 mt-3' : 'mb-7 mt-8',
          )}>
          <AppLogo size={64} />
          <QuickHideButton />
        </View>
        <Text
          accessibilityRole="header"
          variant={isCompactLayout ? 'title' : 'display'}>
          {t('title')}
        </Text>
        <Text className="mt-2.5" color="muted">
          {t('subtitle')}
        </Text>
        <View className="mt-7 gap-4.5">
          <PrivacyPoint icon={Smartphone} topic="needs" />
          <PrivacyPoint icon={MapPin} topic="location" />
          <PrivacyPoint icon={ShieldCheck} topic="account" />
          <Notice icon={Info} message={t('disclaimer')} />
        </View>
      </ScreenBody>
      <ScreenFooter hasDivider={isCompactLayout}>
        <Button
          label={t('start')}
          onPress={() => navigation.navigate('SetupNeeds')}
        />
        <Button label={t('skip')} variant="plain" onPress={completeFirstRun} />
      </ScreenFooter>
    </Screen>
  );
}
