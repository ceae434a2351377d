import BottomSheet, {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';
import {type LayoutChangeEvent, View} from 'react-native';

import {needsAtom} from '@/atoms/profile';
import {NavigateButton} from '@/components/restroom/NavigateButton';
import {SummaryLine} from '@/components/restroom/SummaryLine';
import {useRestroomBadges} from '@/components/restroom/useRestroomBadges';
import {BadgeRow} from '@/components/ui/BadgeRow';
import {Button} from '@/components/ui/Button';
import {ButtonRow} from '@/components/ui/ButtonRow';
import {Text} from '@/components/ui/Text';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {useHardwareBack} from '@/hooks/useHardwareBack';
import {useRestroomName} from '@/hooks/useRestroomName';
import {useRestroomSummary} from '@/hooks/useRestroomSummary';
import type {Restroom} from '@/models/apiTypes';
import {getConfidenceLevel} from '@/models/confidence';
import {SHADOWS} from '@/theme/tokens';

interface PinPreviewSheetProps {
  restroom: Restroom;
  onClose: () => void;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** A card that slides up over the map and swipes away. The map and Emergency stay usable. */
export function PinPreviewSheet({
  restroom,
  onClose,
  onLayout,
}: PinPreviewSheetProps) {
  const {t} = useTranslation('map');
  const navigation = useNavigation();
  const name = useRestroomName(restroom);
  const summary = useRestroomSummary(restroom);
  const badges = useRestroomBadges(
    restroom,
    getConfidenceLevel(restroom, useAtomValue(needsAtom)),
  );
  useAnnouncement(name);
  useHardwareBack(useIsFocused(), onClose);
  return (
    <BottomSheet
      enablePanDownToClose
      accessibilityLabel={null}
      accessibilityRole="none"
      accessible={false}
      backgroundComponent={null}
      handleComponent={null}
      onClose={onClose}>
      <BottomSheetScrollView>
        <View className="px-4 pb-3 pt-2" onLayout={onLayout}>
          <View
            className="rounded-card bg-surface p-4"
            style={SHADOWS.floating}>
            <BadgeRow badges={badges} />
            <Text accessibilityRole="header" className="mt-2" variant="heading">
              {name}
            </Text>
            <SummaryLine destination={restroom} summary={summary} />
            <View className="mt-3">
              <ButtonRow>
                <Button
                  isCompact
                  label={t('details')}
                  variant="secondary"
                  onPress={() =>
                    navigation.navigate('RestroomDetail', {restroom})
                  }
                />
                <NavigateButton isCompact restroom={restroom} />
              </ButtonRow>
            </View>
          </View>
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}
