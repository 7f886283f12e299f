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
