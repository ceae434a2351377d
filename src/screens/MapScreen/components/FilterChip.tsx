import {useAtomValue} from 'jotai';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {activeCategoryFilterAtom} from '@/atoms/map';
import {Chip} from '@/components/ui/Chip';
import {usePlusGate} from '@/hooks/usePlusGate';
import {countFilterCriteria} from '@/models/filters';

import {FilterSheet} from './FilterSheet';

export function FilterChip() {
  const {t} = useTranslation('map');
  const {runIfSubscriber} = usePlusGate();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const criteriaCount = countFilterCriteria(
    useAtomValue(activeCategoryFilterAtom),
  );
  return (
    <>
      <Chip
        isFloating
        isSelected={criteriaCount > 0}
        label={
          criteriaCount > 0
            ? t('filter.chipWithCount', {criteriaCount})
            : t('filter.title')
        }
        onPress={() => runIfSubscriber(() => setIsSheetOpen(true))}
      />
      <FilterSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
