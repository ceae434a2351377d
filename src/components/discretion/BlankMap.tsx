import {useStore} from 'jotai';
import {useEffect, useState} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {Keyboard, Pressable, View} from 'react-native';

import {startCameraAtom} from '@/atoms/map';
import {BaseMap} from '@/components/maps/BaseMap';
import {useHardwareBack} from '@/hooks/useHardwareBack';
import {useServices} from '@/services/ServicesContext';

export function BlankMap({onExit}: {onExit: () => void}) {
  const {t} = useTranslation(['discretion', 'common']);
  const {speech} = useServices();
  const store = useStore();
  const [camera] = useState(() => store.get(startCameraAtom));

  useEffect(() => {
    speech.stop();
    Keyboard.dismiss();
  }, [speech]);
  // Android's back button must not act on the screen underneath.
  useHardwareBack(true, Keyboard.dismiss);

  return (
    <View className="absolute inset-0 bg-surface-tint">
      <View aria-hidden className="flex-1">
        {/* The cover is also shown after a crash, which the map may have caused. */}
        <ErrorBoundary fallback={null}>
          <BaseMap initialCamera={camera} isInteractive={false} />
        </ErrorBoundary>
      </View>
      {/* Not a Touchable: feedback on a press would give the cover away. */}
      <Pressable
        accessibilityActions={[{name: 'activate'}]}
        accessibilityHint={t('unhideHint')}
        accessibilityLabel={t('common:map')}
        accessibilityRole="button"
        className="absolute inset-0"
        onAccessibilityAction={onExit}
        onLongPress={onExit}
      />
    </View>
  );
}
