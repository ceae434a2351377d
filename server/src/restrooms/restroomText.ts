import {ApiError} from '../http/ApiError.js';

const MIN_NAME_LENGTH = 2;
const MAX_NAME_LENGTH = 80;

// PostgreSQL cannot store NUL or an unpaired surrogate, and other control
// characters would act on a moderator's terminal.
const FORBIDDEN_CHARACTER_PATTERN = /(?![\t\n\r])[\p{Control}\p{Surrogate}]/u;

export function parseName(text: string): string {
  const name = parseText('name', text);
  const characterCount = [...name].length;
  if (characterCount < MIN_NAME_LENGTH || characterCount > MAX_NAME_LENGTH) {
    throw new ApiError(
      'invalid_request',
      `name must have ${MIN_NAME_LENGTH} to ${MAX_NAME_LENGTH} characters after trimming, received ${characterCount}`,
    );
  }
  return name;
}

export function parseText(fieldName: string, text: string): string {
  if (FORBIDDEN_CHARACTER_PATTERN.test(text)) {
    throw new ApiError(
      'invalid_request',
      `${fieldName} must not contain control characters or unpaired surrogates`,
    );
  }
  return text.trim();
}
