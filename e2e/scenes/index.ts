import type {Tour} from '../support/TourDriver';
import {contributionTours} from './contributions';
import {detailTours} from './detail';
import {guidanceTours} from './guidance';
import {mapTours} from './map';
import {plusTours} from './plus';
import {settingsTours} from './settings';

/** Every screen, sheet and state. The screenshots and the accessibility test both visit these. */
export const TOURS: Record<string, Tour> = {
  ...mapTours,
  ...detailTours,
  ...guidanceTours,
  ...contributionTours,
  ...settingsTours,
  ...plusTours,
};
