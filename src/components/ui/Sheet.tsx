import {BottomSheetModal, BottomSheetScrollView} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import {type ReactNode, useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useBottomPadding} from '@/hooks/useBottomPadding';
import {useHardwareBack} from '@/hooks/useHardwareBack';

import {IconButton} from './IconButton';
import {QuickHideButton} from './QuickHideButton';
import {SheetBackdrop} from './SheetBackdrop';
import {SheetBackground} from './SheetBackground';
import {SheetHandle} from './SheetHandle';
import {Text} from './Text';
import {useSheetFocus} from './useSheetFocus';

/** The props of every sheet that a screen opens and closes. */
export interface SheetControlProps {
  isOpen: boolean;
  onClose: () => void;
}

interface SheetProps extends SheetControlProps {
  title: string;
  subtitle?: string;
  /** Shown before the title. */
  leading?: ReactNode;
  children: ReactNode;
}

/** A modal bottom sheet as tall as its content, which scrolls when it does not fit. */
export function Sheet({
  isOpen,
  onClose,
  title,
  subtitle,
  leading,
  children,
}: SheetProps) {
  const {t} = useTranslation();
  const {top} = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  const modalRef = useRef<BottomSheetModal>(null);
  const {titleRef, setIsShown} = useSheetFocus(isOpen);
  const isPresentedRef = useRef(false);

  useEffect(() => {
    if (isOpen) {
      isPresentedRef.current = true;
      modalRef.current?.present();
    } else if (isPresentedRef.current) {
      modalRef.current?.dismiss();
    }
  }, [isOpen]);
  useHardwareBack(isOpen, onClose);

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityLabel={null}
      accessibilityRole="none"
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      stackBehavior="push"
      topInset={top}
      onChange={index => setIsShown(index === 0)}
      onDismiss={() => {
        isPresentedRef.current = false;
        setIsShown(false);
        onClose();
      }}>
      <BottomSheetScrollView>
        <View
          aria-modal
          aria-label={title}
          role="dialog"
          className="px-5"
          style={{paddingBottom}}
          onAccessibilityEscape={onClose}>
          <View className="-mr-3 mb-2 flex-row items-center">
            {leading && <View className="mr-3">{leading}</View>}
            <View className="flex-1">
              <Text ref={titleRef} accessibilityRole="header" variant="title">
                {title}
              </Text>
              {subtitle !== undefined && (
                <Text color="muted" variant="secondary">
                  {subtitle}
                </Text>
              )}
            </View>
            <View className="flex-row self-start">
              <QuickHideButton />
              <IconButton
                accessibilityLabel={t('close')}
                icon={X}
                onPress={onClose}
              />
            </View>
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
