import {useAtomValue} from 'jotai';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {startCameraAtom} from '@/atoms/map';
import {BaseMap} from '@/components/maps/BaseMap';
import {IconButton} from '@/components/ui/IconButton';
import {Screen} from '@/components/ui/Screen';
import {ScreenFooter} from '@/components/ui/ScreenFooter';
import {ScreenHeader} from '@/components/ui/ScreenHeader';
import {Text} from '@/components/ui/Text';
import {useIsLargeText} from '@/hooks/useIsLargeText';
import {CITY_ZOOM} from '@/models/camera';
import type {Viewport} from '@/models/geometry';
import type {MapHandle} from '@/services/nativeViews';

import {AreaSummary} from './components/AreaSummary';

export function SelectRegionScreen() {
  const {t} = useTranslation('regions');
  const isLargeText = useIsLargeText();
  const {center, zoom} = useAtomValue(startCameraAtom);
  const mapRef = useRef<MapHandle>(null);
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const zoomBy = (zoomDelta: number) =>
    viewport &&
    mapRef.current?.moveCamera({
      center: viewport.center,
      zoom: viewport.zoom + zoomDelta,
    });
  return (
    <Screen>
      <ScreenHeader exitKind="close" title={t('choose')} />
      {!isLargeText && (
        <Text className="mx-5 mb-3" color="muted" variant="secondary">
          {t('selection.hint')}
        </Text>
      )}
      <View className="mx-5 flex-1 overflow-hidden rounded-card border-2 border-brand">
        <BaseMap
          ref={mapRef}
          initialCamera={{center, zoom: Math.min(zoom, CITY_ZOOM)}}
          onViewportChange={setViewport}
        />
        <View className="absolute right-3 top-3 gap-3">
          <IconButton
            isFloating
            accessibilityLabel={t('selection.zoomIn')}
            icon={Plus}
            onPress={() => zoomBy(1)}
          />
          <IconButton
            isFloating
            accessibilityLabel={t('selection.zoomOut')}
            icon={Minus}
            onPress={() => zoomBy(-1)}
          />
        </View>
      </View>
      <ScreenFooter hasDivider={false}>
        {viewport && <AreaSummary bounds={viewport.bounds} />}
      </ScreenFooter>
    </Screen>
  );
}
