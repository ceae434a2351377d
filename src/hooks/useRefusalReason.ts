import {useTranslation} from 'react-i18next';

import type {ProblemCode} from '@/models/apiTypes';
import type {Refusal} from '@/models/contributions';

const EXPLAINED_CODES = [
  'duplicate_restroom',
  'confirmation_cooldown_active',
  'unsupported_country',
  'subscription_required',
  'not_found',
  'invalid_hours',
] as const satisfies ProblemCode[];

/** Returns a function that translates a refusal's code. */
export function useRefusalReason(): (refusal: Refusal) => string {
  const {t} = useTranslation('contributions', {keyPrefix: 'refusal'});
  return refusal =>
    t(EXPLAINED_CODES.find(code => code === refusal.code) ?? 'other');
}
