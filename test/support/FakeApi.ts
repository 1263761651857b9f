import { ApiError } from '../../src/api/client';

/** Answers by OpenAPI path. A route without a response fails as if offline. */
export class FakeApi {
  baseUrl = 'https://api.sunisle.test';
  isOffline = false;
  requests = [];
  private responses = new Map();

  /** `body` may be a function of the request, and may throw an ApiError. */
  respond(path, body, headers = {}) {
    this.responses.set(path, { body, headers });
  }

  getRequests(path) {
    return this.requests.filter((request) => request.route === path);
  }

  async get(path, request) {
    this.requests.push({ route: path, ...request });
    const response = this.responses.get(path);
    if (this.isOffline || !response) {
      throw new ApiError('no_connection', null);
    }
    const { body, headers } = response;
    return {
      body: typeof body === 'function' ? await body(request) : body,
      headers,
    };
  }
}
