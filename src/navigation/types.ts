import type {NativeStackScreenProps} from '@react-navigation/native-stack';

import type {Coordinates, Place, Restroom} from '@/models/apiTypes';
import type {Addition} from '@/models/contributions';

export type RootStackParams = {
  Welcome: undefined;
  SetupNeeds: undefined;
  SetupKey: undefined;
  Map: {place: Place} | undefined;
  Search: undefined;
  RestroomDetail: {restroom: Restroom};
  Emergency: undefined;
  Directions: {restroom: Restroom};
  AddRestroom:
    {coordinates?: Coordinates; refusedAddition?: Addition} | undefined;
  ConfirmDetails: {restroom: Restroom};
  ReportProblem: {restroom: Restroom};
  EditHours: {restroom: Restroom};
  ContributionQueue: undefined;
  Settings: undefined;
  EditNeeds: undefined;
  EditKey: undefined;
  SocialDiscretion: undefined;
  Subscription: undefined;
  OfflineRegions: undefined;
  SelectRegion: undefined;
  Language: undefined;
  Units: undefined;
  Legal: {page: 'terms' | 'privacy'};
  DataSources: undefined;
};

export type ScreenProps<Name extends keyof RootStackParams> =
  NativeStackScreenProps<RootStackParams, Name>;
