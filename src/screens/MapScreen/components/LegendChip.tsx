import {useAtomValue} from 'jotai';
import Info from 'lucide-react-native/icons/info';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {isSocialDiscretionAtom} from '@/atoms/discretion';
import {Chip} from '@/components/ui/Chip';
import {Notice} from '@/components/ui/Notice';
import {Sheet} from '@/components/ui/Sheet';
import type {PinLevel} from '@/models/confidence';

import {LegendRow} from './LegendRow';

const PIN_LEVELS: readonly PinLevel[] = [
  'green',
  'purple',
  'purpleOutlined',
  'blue',
  'slate',
];

export function LegendChip() {
  const {t} = useTranslation(['map', 'restroom']);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isSocialDiscretion = useAtomValue(isSocialDiscretionAtom);
  return (
    <>
      <Chip
        isFloating
        isIconOnly
        icon={Info}
        label={t('legend.title')}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        title={t('legend.title')}
        onClose={() => setIsSheetOpen(false)}>
        {PIN_LEVELS.map(level => (
          <LegendRow
            key={level}
            description={t(`legend.${level}`)}
            level={level}
            title={t(`restroom:level.${level}`)}
          />
        ))}
        {!isSocialDiscretion && (
          <LegendRow
            hasKeyBadge
            description={t('legend.key')}
            level="blue"
            title={t('legend.keyTitle')}
          />
        )}
        <Notice className="mt-2" icon={Info} message={t('legend.footnote')} />
      </Sheet>
    </>
  );
}
