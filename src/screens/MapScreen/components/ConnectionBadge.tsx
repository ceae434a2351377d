import {clsx} from 'clsx';
import {useAtomValue} from 'jotai';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {isOnlineAtom} from '@/atoms/connectivity';
import {Icon} from '@/components/ui/Icon';
import {Text} from '@/components/ui/Text';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {SHADOWS} from '@/theme/tokens';

export function ConnectionBadge() {
  const {t} = useTranslation('map');
  const isOnline = useAtomValue(isOnlineAtom);
  const label = t(isOnline ? 'online' : 'offline');
  useAnnouncement(label);
  return (
    <View
      className={clsx(
        'min-h-9 flex-row items-center gap-1.5 rounded-card px-3',
        isOnline ? 'bg-surface' : 'mb-2 max-w-[92%] bg-warning-tint',
      )}
      style={SHADOWS.floating}>
      {!isOnline && <Icon color="warning" icon={WifiOff} size={16} />}
      <Text
        className="shrink"
        color={isOnline ? 'muted' : 'warning'}
        variant="secondary"
        weight="semibold">
        {label}
      </Text>
    </View>
  );
}
