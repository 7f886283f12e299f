import { isRefusal } from '../database/errors';
import { InputError } from './input-error';

/** Runs a program. An error that the operator can fix is printed without a stack trace. */
export async function runEntryPoint(main: () => Promise<unknown>): Promise<void> {
  try {
    await main();
  } catch (error) {
    if (error instanceof InputError) console.error(error.message);
    else if (isRefusal(error)) console.error([error.message, error.hint].join(' '));
    else throw error;
    process.exit(1);
  }
}
