/** A file that cannot be used. `code` names the cause, and selects the message that users see. */
export class MediaError<Code extends string = string> extends Error {
  readonly code: Code;

  constructor(code: Code, message: string) {
    super(message);
    this.name = 'MediaError';
    this.code = code;
  }
}
