import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {RevealButton} from '@/components/discretion/RevealButton';
import {Button} from '@/components/ui/Button';
import {Screen} from '@/components/ui/Screen';
import {ScreenBody} from '@/components/ui/ScreenBody';
import {ScreenFooter} from '@/components/ui/ScreenFooter';
import {ScreenHeader} from '@/components/ui/ScreenHeader';
import {Text} from '@/components/ui/Text';
import {useReveal} from '@/hooks/useReveal';

import type {ProfileSection} from './SetupStep';

interface ProfileEditorPageProps {
  section: ProfileSection;
  children: ReactNode;
}

/** The frame around a profile editor opened from Settings. Each change is saved at once. */
export function ProfileEditorPage({section, children}: ProfileEditorPageProps) {
  const {t} = useTranslation(['profile', 'common']);
  const navigation = useNavigation();
  const {isRevealed, reveal} = useReveal();
  return (
    <Screen>
      <ScreenHeader title={t(`${section}.screenTitle`)} />
      <ScreenBody>
        <Text color="muted">{t(`${section}.explanation`)}</Text>
        {isRevealed ? children : <RevealButton onPress={reveal} />}
      </ScreenBody>
      <ScreenFooter>
        <Button label={t('common:done')} onPress={navigation.goBack} />
      </ScreenFooter>
    </Screen>
  );
}
