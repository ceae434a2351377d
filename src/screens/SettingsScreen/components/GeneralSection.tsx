import {useNavigation} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import Database from 'lucide-react-native/icons/database';
import FileText from 'lucide-react-native/icons/file-text';
import Languages from 'lucide-react-native/icons/languages';
import Ruler from 'lucide-react-native/icons/ruler';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useTranslation} from 'react-i18next';

import {languageAtom, unitSystemAtom} from '@/atoms/preferences';
import {LinkRow} from '@/components/ui/LinkRow';
import {SectionHeading} from '@/components/ui/SectionHeading';
import {LANGUAGE_NAMES} from '@/models/languages';

export function GeneralSection() {
  const {t} = useTranslation(['settings', 'legal']);
  const {navigate} = useNavigation();
  const language = useAtomValue(languageAtom);
  const unitSystem = useAtomValue(unitSystemAtom);
  return (
    <>
      <SectionHeading title={t('section.general')} />
      <LinkRow
        icon={Languages}
        title={t('language')}
        value={LANGUAGE_NAMES[language]}
        onPress={() => navigate('Language')}
      />
      <LinkRow
        icon={Ruler}
        title={t('units.title')}
        value={t(`units.${unitSystem}Short`)}
        onPress={() => navigate('Units')}
      />
      <LinkRow
        icon={FileText}
        title={t('legal:terms.title')}
        onPress={() => navigate('Legal', {page: 'terms'})}
      />
      <LinkRow
        icon={ShieldCheck}
        title={t('legal:privacy.title')}
        onPress={() => navigate('Legal', {page: 'privacy'})}
      />
      <LinkRow
        icon={Database}
        title={t('sources.title')}
        onPress={() => navigate('DataSources')}
      />
    </>
  );
}
