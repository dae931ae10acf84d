/** The body of every error that the API answers. */
export interface ErrorBody {
  code: string;
  /** Fit to show to the user. */
  message: string;
  fields?: Record<string, string>;
  /** On a 401: why the sign-in ended, if the server knows. */
  reason?: SignOutReason;
}

/** `ended`: the owner signed out, or changed or reset the password. */
export const SIGN_OUT_REASONS = ['ended', 'account_deleted'] as const;
export type SignOutReason = (typeof SIGN_OUT_REASONS)[number];

/** A considered "no", as opposed to a fault: sending the same thing again gives the same answer. */
export class Refusal extends Error implements ErrorBody {
  readonly status: number;
  readonly code: string;
  readonly fields?: Record<string, string>;
  readonly reason?: SignOutReason;

  constructor(status: number, { code, message, fields, reason }: ErrorBody) {
    super(message);
    this.status = status;
    this.code = code;
    this.fields = fields;
    this.reason = reason;
  }
}

export const REVERT_PAYOUT_FIRST = 'Revert payout first';

export function invalid(fields: Record<string, string>): Refusal {
  const message = Object.entries(fields)
    .map(([field, complaint]) => `${field}: ${complaint}`)
    .join('; ');
  return new Refusal(400, { code: 'invalid', message, fields });
}

export function notFound(noun: string, field?: string): Refusal {
  const message = `That ${noun} no longer exists`;
  return new Refusal(404, { code: 'not_found', message, fields: field ? { [field]: message } : undefined });
}

export function conflict(code: string, message: string, field?: string): Refusal {
  return new Refusal(409, { code, message, fields: field ? { [field]: message } : undefined });
}

export function keyReused(): Refusal {
  const message = 'That Idempotency-Key was already used for a different request';
  return new Refusal(422, { code: 'idempotency_key_reused', message });
}

/** For a repeat of a refused request that the rules would now allow. The user has been told that it failed. */
export function refusedEarlier(): Refusal {
  return conflict(
    'refused_earlier',
    'This was refused when it first arrived. It would go through now, so try again',
  );
}
