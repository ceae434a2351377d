import {StackActions, useNavigation} from '@react-navigation/native';
import Navigation from 'lucide-react-native/icons/navigation';
import {useTranslation} from 'react-i18next';
import {match} from 'ts-pattern';

import {Button} from '@/components/ui/Button';
import {useLocationAccess} from '@/hooks/useLocationAccess';
import type {Restroom} from '@/models/apiTypes';

import type {OnSiteStatus} from '../useOnSiteCheck';

interface OffSiteActionProps {
  restroom: Restroom;
  status: Exclude<OnSiteStatus, 'onSite'>;
}

export function OffSiteAction({restroom, status}: OffSiteActionProps) {
  const {t} = useTranslation(['contributions', 'common', 'guidance']);
  const navigation = useNavigation();
  const {enableLocation, needsSystemSettings} = useLocationAccess();
  return match(status)
    .with('noAccess', () => (
      <Button
        label={t(
          needsSystemSettings
            ? 'guidance:location.openSettings'
            : 'location.enable',
        )}
        onPress={() => void enableLocation()}
      />
    ))
    .with('approximate', () => (
      <Button
        label={t(
          needsSystemSettings
            ? 'guidance:location.openSettings'
            : 'confirm.approximate.action',
        )}
        onPress={() => void enableLocation()}
      />
    ))
    .with('tooFar', () => (
      <Button
        icon={Navigation}
        label={t('confirm.tooFar.action')}
        onPress={() =>
          navigation.dispatch(StackActions.replace('Directions', {restroom}))
        }
      />
    ))
    .with('locating', 'noFix', 'inaccurate', () => (
      <Button
        label={t('common:cancel')}
        variant="secondary"
        onPress={() => navigation.goBack()}
      />
    ))
    .exhaustive();
}
