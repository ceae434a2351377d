import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';

import {Page} from '@/components/ui/Page';
import {Text} from '@/components/ui/Text';
import type {ScreenProps} from '@/navigation/types';

const SECTION_KEYS = {
  terms: [
    'terms.advice',
    'terms.accuracy',
    'terms.directions',
    'terms.contributions',
    'terms.subscription',
    'terms.liability',
  ],
  privacy: [
    'privacy.phone',
    'privacy.browsing',
    'privacy.directions',
    'privacy.contributions',
    'privacy.subscription',
    'privacy.others',
    'privacy.erasing',
  ],
} as const;

export function LegalScreen({route}: ScreenProps<'Legal'>) {
  const {t} = useTranslation('legal');
  const {page} = route.params;
  return (
    <Page title={t(`${page}.title`)}>
      {SECTION_KEYS[page].map(sectionKey => (
        <Fragment key={sectionKey}>
          <Text accessibilityRole="header" className="mt-3" weight="bold">
            {t(`${sectionKey}.title`)}
          </Text>
          <Text className="mb-3 mt-1" color="muted">
            {t(`${sectionKey}.body`)}
          </Text>
        </Fragment>
      ))}
    </Page>
  );
}
