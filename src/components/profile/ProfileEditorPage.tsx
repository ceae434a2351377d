import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {ConcealedFields} from '@/components/form/ConcealedFields';
import {Button} from '@/components/ui/Button';
import {Page} from '@/components/ui/Page';
import {Text} from '@/components/ui/Text';

import type {ProfileSection} from './SetupStep';

interface ProfileEditorPageProps {
  section: ProfileSection;
  children: ReactNode;
}

/** The frame around a profile editor opened from Settings. Each change is saved at once. */
export function ProfileEditorPage({section, children}: ProfileEditorPageProps) {
  const {t} = useTranslation(['profile', 'common']);
  const navigation = useNavigation();
  return (
    <Page
      footer={<Button label={t('common:done')} onPress={navigation.goBack} />}
      title={t(`${section}.screenTitle`)}>
      <Text color="muted">{t(`${section}.explanation`)}</Text>
      <ConcealedFields>{children}</ConcealedFields>
    </Page>
  );
}
