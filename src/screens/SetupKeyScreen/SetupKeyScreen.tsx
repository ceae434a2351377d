import {useTranslation} from 'react-i18next';

import {KeyEditor} from '@/components/profile/KeyEditor';
import {SetupStep} from '@/components/profile/SetupStep';
import {useCompleteFirstRun} from '@/hooks/useCompleteFirstRun';

export function SetupKeyScreen() {
  const {t} = useTranslation('profile');
  const completeFirstRun = useCompleteFirstRun();
  return (
    <SetupStep
      continueLabel={t('key.finish')}
      section="key"
      onContinue={completeFirstRun}>
      <KeyEditor />
    </SetupStep>
  );
}
