import {useNavigation} from '@react-navigation/native';
import {useSetAtom} from 'jotai';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/ui/Button';
import {ButtonRow} from '@/components/ui/ButtonRow';
import {Notice} from '@/components/ui/Notice';
import {useRefusalReason} from '@/hooks/useRefusalReason';
import {useRestroomName} from '@/hooks/useRestroomName';
import {useToast} from '@/hooks/useToast';
import type {Refusal} from '@/models/contributions';
import {
  dismissRefusal,
  moveHeldConfirmation,
} from '@/models/contributionTransitions';
import {contributionStateAtom} from '@/offline/contributionQueue';
import {joinForSpeech} from '@/utils/joinText';

import {ContributionRow} from './ContributionRow';

export function RefusalCard({refusal}: {refusal: Refusal}) {
  const {t} = useTranslation('contributions', {keyPrefix: 'queue'});
  const navigation = useNavigation();
  const showToast = useToast();
  const getRefusalReason = useRefusalReason();
  const updateState = useSetAtom(contributionStateAtom);
  const {contribution, existingRestroom, heldConfirmation} = refusal;
  const name = useRestroomName(contribution.restroom);
  const existingName = useRestroomName(
    existingRestroom ?? contribution.restroom,
  );

  function moveAnswers(): void {
    updateState(state => moveHeldConfirmation(state, refusal));
    showToast(t('moved'));
  }

  return (
    <View className="mt-3 rounded-card border border-divider px-4 pb-4 pt-1">
      <ContributionRow contribution={contribution} />
      <Notice
        className="my-3"
        icon={CircleAlert}
        message={
          heldConfirmation
            ? t('moveOffer', {name: existingName})
            : getRefusalReason(refusal)
        }
        tone={existingRestroom ? 'warning' : 'danger'}
      />
      <ButtonRow>
        <Button
          isCompact
          accessibilityLabel={joinForSpeech([t('dismiss'), name])}
          label={t('dismiss')}
          variant="secondary"
          onPress={() =>
            updateState(state => dismissRefusal(state, contribution.id))
          }
        />
        {contribution.kind === 'newRestroom' && !existingRestroom && (
          <Button
            isCompact
            accessibilityLabel={joinForSpeech([t('edit'), name])}
            label={t('edit')}
            onPress={() =>
              navigation.navigate('AddRestroom', {
                refusedAddition: contribution,
              })
            }
          />
        )}
        {heldConfirmation && (
          <Button isCompact label={t('move')} onPress={moveAnswers} />
        )}
        {existingRestroom && !heldConfirmation && (
          <Button
            isCompact
            label={t('showExisting')}
            onPress={() =>
              navigation.navigate('RestroomDetail', {
                restroom: existingRestroom,
              })
            }
          />
        )}
      </ButtonRow>
    </View>
  );
}
