import {useAtom} from 'jotai';
import {useTranslation} from 'react-i18next';

import {unitSystemPreferenceAtom} from '@/atoms/preferences';
import {RadioList} from '@/components/form/RadioList';
import {Page} from '@/components/ui/Page';
import {UNIT_SYSTEMS} from '@/models/languages';

export function UnitsScreen() {
  const {t} = useTranslation('settings');
  const [unitSystem, setUnitSystem] = useAtom(unitSystemPreferenceAtom);
  const options = [
    {value: null, title: t('automatic')},
    ...UNIT_SYSTEMS.map(value => ({value, title: t(`units.${value}`)})),
  ];
  return (
    <Page title={t('units.title')}>
      <RadioList
        accessibilityLabel={t('units.title')}
        options={options}
        selectedValue={unitSystem}
        onSelect={setUnitSystem}
      />
    </Page>
  );
}
