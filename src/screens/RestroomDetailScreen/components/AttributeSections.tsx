import {useAtomValue} from 'jotai';
import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';

import {needsAtom} from '@/atoms/profile';
import type {Restroom} from '@/models/apiTypes';
import {ATTRIBUTES} from '@/models/attributes';

import {AttributeRow} from './AttributeRow';
import {DetailHeading} from './DetailHeading';

export function AttributeSections({restroom}: {restroom: Restroom}) {
  const {t} = useTranslation('detail');
  const needs = useAtomValue(needsAtom);
  const sections = [
    {
      title: t('yourNeeds'),
      attributes: ATTRIBUTES.filter(attribute => needs.includes(attribute)),
    },
    {
      title: t(needs.length > 0 ? 'otherFeatures' : 'features'),
      attributes: ATTRIBUTES.filter(attribute => !needs.includes(attribute)),
    },
  ];
  return sections
    .filter(({attributes}) => attributes.length > 0)
    .map(({title, attributes}) => (
      <Fragment key={title}>
        <DetailHeading title={title} />
        {attributes.map(attribute => (
          <AttributeRow
            key={attribute}
            attribute={attribute}
            restroom={restroom}
          />
        ))}
      </Fragment>
    ));
}
