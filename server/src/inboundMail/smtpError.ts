/** smtp-server replies with `responseCode` and `message`. A sender retries a 4xx code and bounces a 5xx code. */
export class SmtpError extends Error {
  constructor(
    readonly responseCode: number,
    message: string,
  ) {
    super(message);
  }
}
