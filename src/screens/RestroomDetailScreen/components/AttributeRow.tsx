import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ATTRIBUTE_ICONS} from '@/components/restroom/attributeIcons';
import {Badge} from '@/components/ui/Badge';
import {ListRow} from '@/components/ui/ListRow';
import type {Attribute, Restroom} from '@/models/apiTypes';
import {getAttributeState} from '@/models/attributes';
import {joinForSpeech} from '@/utils/joinText';

import {useAttributeEvidence} from '../useAttributeEvidence';

const STATE_BADGES = {
  confirmed: {tone: 'green', icon: Check},
  absent: {tone: 'danger', icon: X},
  unknown: {tone: 'neutral'},
} as const;

interface AttributeRowProps {
  restroom: Restroom;
  attribute: Attribute;
}

export function AttributeRow({restroom, attribute}: AttributeRowProps) {
  const {t} = useTranslation(['detail', 'restroom']);
  const state = getAttributeState(restroom, attribute);
  const name = t(`restroom:attribute.${attribute}.name`);
  const stateLabel = t(`state.${state}`);
  const evidence = useAttributeEvidence(restroom, attribute);
  return (
    <View
      accessible
      accessibilityLabel={joinForSpeech([name, stateLabel, evidence])}
      role="group">
      <ListRow
        description={evidence}
        detail={<Badge label={stateLabel} {...STATE_BADGES[state]} />}
        icon={ATTRIBUTE_ICONS[attribute]}
        title={name}
      />
    </View>
  );
}
