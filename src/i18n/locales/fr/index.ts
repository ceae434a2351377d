import common from './common.json';
import contributions from './contributions.json';
import detail from './detail.json';
import discretion from './discretion.json';
import guidance from './guidance.json';
import hours from './hours.json';
import legal from './legal.json';
import map from './map.json';
import profile from './profile.json';
import regions from './regions.json';
import restroom from './restroom.json';
import search from './search.json';
import settings from './settings.json';
import subscription from './subscription.json';

export const fr = {
  common,
  contributions,
  detail,
  discretion,
  guidance,
  hours,
  legal,
  map,
  profile,
  regions,
  restroom,
  search,
  settings,
  subscription,
};
