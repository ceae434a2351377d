import {StackActions, useNavigation} from '@react-navigation/native';
import type {LucideIcon} from 'lucide-react-native';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/ui/Button';
import {EmptyState} from '@/components/ui/EmptyState';
import {Screen} from '@/components/ui/Screen';
import {ScreenBody} from '@/components/ui/ScreenBody';
import {ScreenFooter} from '@/components/ui/ScreenFooter';
import {ScreenHeader} from '@/components/ui/ScreenHeader';
import {Spinner} from '@/components/ui/Spinner';

interface StatusViewProps {
  icon: LucideIcon;
  title: string;
  message: string;
  isBusy?: boolean;
  action?: {label: string; onPress: () => void};
}

/** Says why guidance has not started. Place search always remains as a way forward. */
export function StatusView({isBusy, action, ...content}: StatusViewProps) {
  const {t} = useTranslation('guidance');
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenHeader exitKind="close" />
      <ScreenBody>
        <EmptyState {...content}>
          {isBusy && <Spinner size="large" />}
        </EmptyState>
      </ScreenBody>
      <ScreenFooter hasDivider={false}>
        {action && <Button {...action} />}
        <Button
          label={t('location.search')}
          variant={action ? 'plain' : 'secondary'}
          onPress={() => navigation.dispatch(StackActions.replace('Search'))}
        />
      </ScreenFooter>
    </Screen>
  );
}
