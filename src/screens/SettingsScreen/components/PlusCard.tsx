import {useNavigation} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {entitlementAtom, isSubscriberAtom} from '@/atoms/subscription';
import {AppLogo} from '@/components/ui/AppLogo';
import {Icon} from '@/components/ui/Icon';
import {Text} from '@/components/ui/Text';
import {Touchable} from '@/components/ui/Touchable';
import {usePlusGate} from '@/hooks/usePlusGate';
import {joinForSpeech} from '@/utils/joinText';

export function PlusCard() {
  const {t} = useTranslation('settings', {keyPrefix: 'plus'});
  const navigation = useNavigation();
  const hasEverSubscribed = useAtomValue(entitlementAtom) !== null;
  const subscriptionState = useAtomValue(isSubscriberAtom)
    ? 'active'
    : 'lapsed';
  const {openUpgradeSheet} = usePlusGate();
  const description = t(hasEverSubscribed ? subscriptionState : 'offer');
  return (
    <Touchable
      accessibilityLabel={joinForSpeech([t('title'), description])}
      className="flex-row items-center gap-3 rounded-card bg-navy p-3.5"
      onPress={() =>
        hasEverSubscribed
          ? navigation.navigate('Subscription')
          : openUpgradeSheet()
      }>
      <AppLogo size={42} />
      <View className="flex-1">
        <Text color="white" weight="semibold">
          {t('title')}
        </Text>
        <Text color="white" variant="secondary">
          {description}
        </Text>
      </View>
      <Icon color="white" icon={ChevronRight} size={20} />
    </Touchable>
  );
}
