/** An expected refusal. `message` is for programmers and `userMessage` is shown on screen. */
export class AppError extends Error {
  constructor(code, message, userMessage) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.userMessage = userMessage;
  }
}
