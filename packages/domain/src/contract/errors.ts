import { z } from 'zod';

export const errorBody = z.object({
  code: z.string().describe('Stable, for programs.'),
  message: z.string().describe('Fit to show to the user.'),
});

/** A refusal or failure of an API call, on either side of the wire. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;

  constructor(status: number, code: string, message: string) {
    super(message);
    this.status = status;
    this.code = code;
  }
}

/** True if the server has refused the request itself, so that repeating it cannot succeed. */
export function isPermanentRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && [400, 403, 404, 409].includes(error.status);
}
