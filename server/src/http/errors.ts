import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';

import { LIMITS } from '@tracker/core/values/limits';
import { invalid, Refusal, type ErrorBody } from '@tracker/core/values/refusal';
import type { FastifyReply, FastifyRequest } from 'fastify';

import { Throttled } from '../accounts/throttle';
import { isOutage } from '../database/outage';
import { codeOf, loggable } from '../faults';
import { API_HEADERS } from './api';

const ERRORS = {
  400: { code: 'bad_request', message: "The request can't be read" },
  404: { code: 'not_found', message: 'There is nothing at this address' },
  408: { code: 'timeout', message: 'The request took too long to arrive' },
  413: { code: 'too_large', message: `A request holds at most ${LIMITS.requestBytes / 2 ** 20} MB` },
  414: { code: 'too_large', message: 'The address is too long' },
  415: { code: 'not_json', message: 'Send the body as application/json' },
  431: { code: 'too_large', message: "The request's address or headers are too long" },
  500: { code: 'server_error', message: 'Something went wrong on the server. Try again' },
  503: { code: 'unavailable', message: "The server can't use its database right now. Try again shortly" },
} satisfies Record<number, ErrorBody>;

const PARSER_STATUSES: Record<string, 408 | 431> = {
  ERR_HTTP_REQUEST_TIMEOUT: 408,
  HPE_HEADER_OVERFLOW: 431,
};

export function httpRefusal(status: number): Refusal {
  return new Refusal(status, ERRORS[status in ERRORS ? (status as keyof typeof ERRORS) : 400]);
}

function refusalFor(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (codeOf(error) === 'FST_ERR_CTP_INVALID_JSON_BODY') return invalid({ body: 'Must be valid JSON' });
  const { statusCode = 500 } = error as { statusCode?: number };
  if (statusCode < 500) return httpRefusal(statusCode);
  return httpRefusal(isOutage(error) ? 503 : 500);
}

export function answerError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const { status, code, message, fields, reason } = refusalFor(error);
  // The route's pattern, never the address asked for, which can hold a reset link's token.
  if (status >= 500) request.log.error({ route: request.routeOptions.url, fault: loggable(error) }, code);
  if (status === 503) reply.header('retry-after', 5);
  if (status === 401) reply.header('www-authenticate', 'Bearer');
  if (error instanceof Throttled) reply.header('retry-after', error.retryAfterSeconds);
  reply.removeHeader('content-disposition');
  reply.code(status).headers(API_HEADERS).type('application/json').send({ code, message, fields, reason });
}

/** For what Node refuses before there is a request to reply to. */
export function answerBrokenHttp(error: Error, socket: Socket): void {
  const status = PARSER_STATUSES[codeOf(error)] ?? 400;
  const body = JSON.stringify(ERRORS[status]);
  const headers = {
    ...API_HEADERS,
    'content-type': 'application/json',
    'content-length': body.length,
    connection: 'close',
  };
  const lines = Object.entries(headers).map(([name, value]) => `${name}: ${value}`);
  if (socket.writable)
    socket.write([`HTTP/1.1 ${status} ${STATUS_CODES[status]}`, ...lines, '', body].join('\r\n'));
  socket.destroy();
}
