/** A failed call. `status` is the server's HTTP status, or null when no usable answer came. */
export class ApiError extends Error {
  constructor(status, message) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
  }

  get isUnauthorised() {
    return this.status === 401 || this.status === 403;
  }

  /** The server objects to what was sent, so sending it again unchanged is unlikely to help. */
  get isRefusal() {
    return this.status === 400 || this.status === 409;
  }
}
