import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ConcealedFields} from '@/components/form/ConcealedFields';
import {Button} from '@/components/ui/Button';
import {Screen} from '@/components/ui/Screen';
import {ScreenBody} from '@/components/ui/ScreenBody';
import {ScreenFooter} from '@/components/ui/ScreenFooter';
import {ScreenHeader} from '@/components/ui/ScreenHeader';
import {Text} from '@/components/ui/Text';
import {useCompleteFirstRun} from '@/hooks/useCompleteFirstRun';

const SETUP_SECTIONS = ['needs', 'key'] as const;

export type ProfileSection = (typeof SETUP_SECTIONS)[number];

interface SetupStepProps {
  section: ProfileSection;
  continueLabel: string;
  onContinue: () => void;
  children: ReactNode;
}

/** The frame around a profile editor during first run. */
export function SetupStep({
  section,
  continueLabel,
  onContinue,
  children,
}: SetupStepProps) {
  const {t} = useTranslation('profile');
  const completeFirstRun = useCompleteFirstRun();
  const stepIndex = SETUP_SECTIONS.indexOf(section);
  return (
    <Screen>
      <ScreenHeader>
        <Button label={t('skip')} variant="plain" onPress={completeFirstRun} />
      </ScreenHeader>
      <View
        accessible
        accessibilityLabel={t('progress', {
          step: stepIndex + 1,
          stepCount: SETUP_SECTIONS.length,
        })}
        accessibilityRole="progressbar"
        className="flex-row gap-1.5 px-5">
        {SETUP_SECTIONS.map((name, index) => (
          <View
            key={name}
            className={clsx(
              'h-1 flex-1 rounded-full',
              index <= stepIndex ? 'bg-brand' : 'bg-divider',
            )}
          />
        ))}
      </View>
      <ScreenBody>
        <Text
          accessibilityRole="header"
          className="mb-1 mt-4.5"
          variant="title">
          {t(`${section}.question`)}
        </Text>
        <Text color="muted">{t(`${section}.explanation`)}</Text>
        <ConcealedFields>{children}</ConcealedFields>
      </ScreenBody>
      <ScreenFooter>
        <Button label={continueLabel} onPress={onContinue} />
      </ScreenFooter>
    </Screen>
  );
}
