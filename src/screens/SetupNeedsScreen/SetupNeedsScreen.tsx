import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';

import {needsAtom} from '@/atoms/profile';
import {NeedsEditor} from '@/components/profile/NeedsEditor';
import {SetupStep} from '@/components/profile/SetupStep';
import type {ScreenProps} from '@/navigation/types';

export function SetupNeedsScreen({navigation}: ScreenProps<'SetupNeeds'>) {
  const {t} = useTranslation('profile');
  const count = useAtomValue(needsAtom).length;
  return (
    <SetupStep
      continueLabel={
        count > 0 ? t('needs.continueWith', {count}) : t('needs.continue')
      }
      section="needs"
      onContinue={() => navigation.navigate('SetupKey')}>
      <NeedsEditor />
    </SetupStep>
  );
}
