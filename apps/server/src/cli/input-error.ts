/** Invalid operator input. Entry points print its message without a stack trace and exit with 1. */
export class InputError extends Error {}
