import {readFileSync} from 'node:fs';

import {Ajv2020} from 'ajv/dist/2020.js';
import ajvFormats from 'ajv-formats';
import type {Response} from 'supertest';
import {parse} from 'yaml';

import {OPENAPI_PATH} from '../../src/http/createHttpApp.js';

type Operation = {responses: Record<string, {$ref?: string}>};
type OpenApiDocument = {paths: Record<string, Record<string, Operation>>};

const PROBLEM_RESPONSE_POINTER = '#/components/responses/Problem';

const openApiDocument: OpenApiDocument = parse(
  readFileSync(OPENAPI_PATH, 'utf8'),
);
const ajv = new Ajv2020({strict: false});
ajvFormats.default(ajv);
ajv.addSchema(openApiDocument, 'openapi');

/** Throws unless openapi.yaml allows the response's status and JSON body. */
export function validateResponse(response: Response): void {
  const responsePointer =
    response.status >= 400
      ? PROBLEM_RESPONSE_POINTER
      : getSuccessPointer(response);
  if (response.status === 304 || response.type === 'image/png') {
    return;
  }
  const schemaId = `openapi${responsePointer}/content/${escapePointerToken(response.type)}/schema`;
  if (!ajv.validate(schemaId, response.body)) {
    throw new Error(`Response does not match ${schemaId}: ${ajv.errorsText()}`);
  }
}

function getSuccessPointer({request, status}: Response): string {
  const {pathname} = new URL(request.url);
  const method = request.method.toLowerCase();
  for (const [pathTemplate, operations] of Object.entries(
    openApiDocument.paths,
  )) {
    const pathPattern = new RegExp(
      `^${pathTemplate.replace(/{\w+}/g, '[^/]+')}$`,
    );
    const definition = operations[method]?.responses[status];
    if (definition && pathPattern.test(pathname)) {
      return (
        definition.$ref ??
        `#/paths/${escapePointerToken(pathTemplate)}/${method}/responses/${status}`
      );
    }
  }
  throw new Error(
    `openapi.yaml has no ${status} response for ${method} ${pathname}`,
  );
}

function escapePointerToken(token: string): string {
  return encodeURIComponent(token.replaceAll('/', '~1'));
}
