import axios, { isAxiosError, type CreateAxiosDefaults } from 'axios';
import type { Language } from '../domain/language';
import type { paths } from './schema';

const REQUEST_TIMEOUT_MS = 10_000;

type JsonResponse<Body> = {
  responses: { 200: { content: { 'application/json': Body } } };
};

/** The routes of the OpenAPI file that answer GET with JSON. */
export type ApiPath = {
  [Path in keyof paths]: paths[Path] extends { get: JsonResponse<unknown> }
    ? Path
    : never;
}[keyof paths];

export type ApiBody<Path extends ApiPath> =
  paths[Path]['get'] extends JsonResponse<infer Body> ? Body : never;

export type ApiRequest<Path extends ApiPath> = Pick<
  paths[Path]['get']['parameters'],
  'path' | 'query'
> & { language?: Language };

export interface ApiResponse<Path extends ApiPath> {
  body: ApiBody<Path>;
  /** Names are lower case. */
  headers: Record<string, string | undefined>;
}

export interface ApiClient {
  readonly baseUrl: string;
  /** Rejects with an `ApiError`. */
  get<Path extends ApiPath>(
    path: Path,
    request: ApiRequest<Path>,
  ): Promise<ApiResponse<Path>>;
}

export class ApiError extends Error {
  constructor(
    /** The server's error code, or `no_connection` when it sent none. */
    readonly code: string,
    /** Null when no response arrived. */
    readonly status: number | null,
  ) {
    super(`API request failed: code=${code}, status=${status}`);
  }
}

export function createApiClient(
  baseUrl: string,
  adapter?: CreateAxiosDefaults['adapter'],
): ApiClient {
  const http = axios.create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    adapter,
    paramsSerializer: { indexes: null },
    // A captive portal answers 200 with HTML, which must be an error.
    responseType: 'json',
    transitional: { silentJSONParsing: false },
  });
  return {
    baseUrl,
    async get(path, request) {
      try {
        const response = await http.get(expandPath(path, request.path), {
          params: request.query,
          headers: { 'Accept-Language': request.language },
        });
        return {
          body: response.data,
          headers: { ...response.headers } as Record<string, string>,
        };
      } catch (error) {
        throw toApiError(error);
      }
    },
  };
}

function expandPath(
  template: string,
  parameters: Record<string, string | number> = {},
): string {
  return template.replace(/\{(\w+)\}/g, (_, name: string) =>
    encodeURIComponent(String(parameters[name])),
  );
}

function toApiError(error: unknown): ApiError {
  const response = isAxiosError<{ code?: string } | null>(error)
    ? error.response
    : undefined;
  return new ApiError(
    response?.data?.code ?? 'no_connection',
    response?.status ?? null,
  );
}
