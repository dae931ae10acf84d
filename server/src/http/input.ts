import { fieldMessages } from '@tracker/core/rules/validation';
import { invalid } from '@tracker/core/values/refusal';
import type { z } from 'zod';

import type { Api } from './api';
import { httpRefusal } from './errors';

/** Bodies are JSON, a missing body is an empty object, and what a schema refuses is a 400 by field. */
export function readInput(api: Api): void {
  api.removeAllContentTypeParsers();
  api.addContentTypeParser<string>('*', { parseAs: 'string' }, (request, text, done) => {
    if (text === '') return done(null, undefined);
    if (!/^application\/json\b/i.test(request.headers['content-type'] ?? '')) return done(httpRefusal(415));
    let body: unknown;
    try {
      // A "__proto__" key is harmless here: every body schema refuses keys that it doesn't know.
      body = JSON.parse(text);
    } catch {
      return done(invalid({ body: 'Must be valid JSON' }));
    }
    done(null, body);
  });
  api.addHook('preValidation', (request, _reply, done) => {
    if (request.body === undefined) request.body = {};
    done();
  });
  api.setValidatorCompiler<z.ZodType>(({ schema }) => (input) => {
    const { data, error } = schema.safeParse(input);
    return error ? { error: invalid(fieldMessages(error.issues)) } : { value: data };
  });
}
