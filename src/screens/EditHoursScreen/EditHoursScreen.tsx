import {useAtomValue} from 'jotai';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {isSubscriberAtom} from '@/atoms/subscription';
import {OptionButton} from '@/components/form/OptionButton';
import {OptionGroup} from '@/components/form/OptionGroup';
import {SubmitFooter} from '@/components/form/SubmitFooter';
import {EmptyState} from '@/components/ui/EmptyState';
import {Notice} from '@/components/ui/Notice';
import {Screen} from '@/components/ui/Screen';
import {ScreenBody} from '@/components/ui/ScreenBody';
import {ScreenHeader} from '@/components/ui/ScreenHeader';
import {Text} from '@/components/ui/Text';
import {DiscardFormSheet} from '@/modals/DiscardFormSheet';
import type {ScreenProps} from '@/navigation/types';

import {RestroomTimeZone} from './components/RestroomTimeZone';
import {WeekEditor} from './components/WeekEditor';
import {useHoursForm} from './useHoursForm';

export function EditHoursScreen({route}: ScreenProps<'EditHours'>) {
  const {t} = useTranslation('hours');
  const {restroom} = route.params;
  const isSubscriber = useAtomValue(isSubscriberAtom);
  const {form, alwaysOpenField, scheduleField, errorMessage, submitHours} =
    useHoursForm(restroom);
  const isAlwaysOpen = alwaysOpenField.value;
  return (
    <Screen>
      <ScreenHeader exitKind="close" title={t('title')} />
      <ScreenBody>
        <RestroomTimeZone restroom={restroom} />
        {!isSubscriber && (
          <Notice
            className="mt-2.5"
            icon={Lock}
            message={t('lapsed')}
            tone="warning"
          />
        )}
        <View className="mt-2.5">
          <OptionGroup label={t('scheduleType')}>
            <OptionButton
              isSelected={!isAlwaysOpen}
              label={t('setHours')}
              onPress={() => alwaysOpenField.onChange(false)}
            />
            <OptionButton
              isSelected={isAlwaysOpen}
              label={t('allDay')}
              onPress={() => alwaysOpenField.onChange(true)}
            />
          </OptionGroup>
        </View>
        {!isAlwaysOpen && restroom.hours?.hoursType !== 'weekly' && (
          <Text className="mt-4" color="muted" variant="secondary">
            {t('firstEditHint')}
          </Text>
        )}
        {isAlwaysOpen ? (
          <EmptyState
            icon={Clock}
            message={t('alwaysOpenMessage')}
            title={t('alwaysOpenTitle')}
          />
        ) : (
          <WeekEditor
            schedule={scheduleField.value}
            onChange={scheduleField.onChange}
          />
        )}
      </ScreenBody>
      <SubmitFooter
        errorMessage={errorMessage}
        label={t('submit')}
        submission={form}
        onSubmit={submitHours}
      />
      <DiscardFormSheet form={form} />
    </Screen>
  );
}
