/** Input that a command refuses. Its message is shown to the user as it is, with no stack trace. */
export class InputError extends Error {
  name = 'InputError';
}
