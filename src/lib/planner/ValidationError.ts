/** A command was refused. The message is written for the user. */
export class ValidationError extends Error {
  override readonly name = 'ValidationError';
}
