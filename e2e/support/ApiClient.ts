import type { SessionResponse } from '../../src/store/api/generated';
import { API_URL } from './environment';
import { extractSignInCode } from './preview';

type Route = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;

/** Rejects unless the response has a 2xx status. */
export async function callApi<Result>(
  route: Route,
  body?: object,
  headers: Record<string, string> = {},
): Promise<Result> {
  const [method, path] = route.split(' ');
  const response = await fetch(API_URL + path, {
    method,
    headers: {
      ...headers,
      ...(body && { 'Content-Type': 'application/json' }),
    },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${route} returned status ${response.status}: ${text}`);
  }
  return text && JSON.parse(text);
}

export async function createSession(phone: string) {
  await callApi('POST /auth/request-code', { phone });
  const { text } = await callApi<{ text: string }>(
    `GET /dev/sms?phone=${encodeURIComponent(phone)}`,
  );
  return callApi<SessionResponse>('POST /auth/verify', {
    phone,
    code: extractSignInCode(text),
  });
}

/** Calls the API as one account. */
export class ApiClient {
  readonly token: string;
  readonly profile: SessionResponse['profile'];

  constructor({ token, profile }: SessionResponse) {
    this.token = token;
    this.profile = profile;
  }

  call<Result>(route: Route, body?: object, headers?: Record<string, string>) {
    return callApi<Result>(route, body, {
      ...headers,
      Authorization: `Bearer ${this.token}`,
    });
  }
}
