import { fieldMessages } from '@tracker/core/rules/validation';
import { invalid, type Refusal } from '@tracker/core/values/refusal';
import type { FastifySchemaValidationError } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import type { z } from 'zod';

import type { Api } from './api';
import { httpRefusal } from './errors';

/** Bodies are JSON, a missing body is an empty object, and what a schema refuses is a 400 by field. */
export function readInput(api: Api): void {
  // "__proto__" and "constructor" are left to the body schemas, which refuse each unknown key by name.
  const parseJson = api.getDefaultJsonParser('ignore', 'ignore');
  // By itself Fastify refuses an empty body that has a content type, as many clients send with DELETE.
  api.removeAllContentTypeParsers();
  api.addContentTypeParser<string>('*', { parseAs: 'string' }, (request, text, done) => {
    if (text === '') return done(null, undefined);
    if (request.mediaType !== 'application/json') return done(httpRefusal(415));
    return parseJson(request, text, done);
  });
  api.addHook('preValidation', (request, _reply, done) => {
    if (request.body === undefined) request.body = {};
    done();
  });
  api.setValidatorCompiler(validatorCompiler);
  api.setSchemaErrorFormatter(refusalByField);
}

function refusalByField(errors: FastifySchemaValidationError[]): Refusal {
  const issues = errors.map(({ keyword, instancePath, message, params }) => ({
    ...params,
    code: keyword,
    path: instancePath.split('/').filter(Boolean),
    message,
  }));
  return invalid(fieldMessages(issues as z.core.$ZodIssue[]));
}
