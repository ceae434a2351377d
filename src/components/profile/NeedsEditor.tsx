import {useAtomValue, useSetAtom} from 'jotai';
import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';

import {needsAtom, updateProfileAtom} from '@/atoms/profile';
import {SwitchRow} from '@/components/form/SwitchRow';
import {ATTRIBUTE_ICONS} from '@/components/restroom/attributeIcons';
import {SectionHeading} from '@/components/ui/SectionHeading';
import {ATTRIBUTE_GROUPS} from '@/models/attributes';
import {toggleItem} from '@/utils/toggleItem';

export function NeedsEditor() {
  const {t} = useTranslation(['profile', 'restroom']);
  const needs = useAtomValue(needsAtom);
  const updateProfile = useSetAtom(updateProfileAtom);
  return ATTRIBUTE_GROUPS.map(({name, attributes}) => (
    <Fragment key={name}>
      <SectionHeading title={t(`needs.group.${name}`)} />
      {attributes.map(attribute => (
        <SwitchRow
          key={attribute}
          isProminent
          description={t(`restroom:attribute.${attribute}.definition`)}
          icon={ATTRIBUTE_ICONS[attribute]}
          isOn={needs.includes(attribute)}
          title={t(`restroom:attribute.${attribute}.name`)}
          onChange={() => updateProfile({needs: toggleItem(needs, attribute)})}
        />
      ))}
    </Fragment>
  ));
}
