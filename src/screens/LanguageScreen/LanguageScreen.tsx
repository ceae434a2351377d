import {useAtom} from 'jotai';
import {useTranslation} from 'react-i18next';

import {languagePreferenceAtom} from '@/atoms/preferences';
import {RadioList} from '@/components/form/RadioList';
import {Page} from '@/components/ui/Page';
import {LANGUAGE_NAMES, LANGUAGES} from '@/models/languages';

export function LanguageScreen() {
  const {t} = useTranslation('settings');
  const [language, setLanguage] = useAtom(languagePreferenceAtom);
  const options = [
    {value: null, title: t('automatic')},
    ...LANGUAGES.map(value => ({value, title: LANGUAGE_NAMES[value]})),
  ];
  return (
    <Page title={t('language')}>
      <RadioList
        accessibilityLabel={t('language')}
        options={options}
        selectedValue={language}
        onSelect={setLanguage}
      />
    </Page>
  );
}
