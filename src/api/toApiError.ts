import type {AxiosError} from 'axios';
import * as v from 'valibot';

import type {Problem} from '@/models/apiTypes';

import {ApiProblemError, ApiUnreachableError} from './errors';

// Any `code` passes, because a newer server can have codes that this version lacks.
const problemSchema = v.object({
  status: v.number(),
  title: v.string(),
  detail: v.string(),
  code: v.string(),
});

function isProblem(body: unknown): body is Problem {
  return v.is(problemSchema, body);
}

export function toApiError({
  response,
  message,
}: AxiosError): ApiProblemError | ApiUnreachableError {
  if (!response) {
    return new ApiUnreachableError(message);
  }
  if (!isProblem(response.data)) {
    return new ApiUnreachableError(
      `status ${response.status} came without a problem body`,
    );
  }
  return new ApiProblemError(
    response.data,
    Number(response.headers['retry-after']) || undefined,
  );
}
