import {Platform} from 'react-native';

import {AndroidTimePicker} from './AndroidTimePicker';
import {IosTimePicker} from './IosTimePicker';

export const TimePicker =
  Platform.OS === 'android' ? AndroidTimePicker : IosTimePicker;
