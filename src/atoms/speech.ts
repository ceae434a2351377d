import * as v from 'valibot';

import {createPersistedAtom} from './createPersistedAtom';

export const isSpeechEnabledAtom = createPersistedAtom(
  'isSpeechEnabled',
  v.boolean(),
  false,
);
