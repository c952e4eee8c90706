import { FILE_TIMEOUT_MS, REQUEST_TIMEOUT_MS } from '@/config/server';

/** A failed request. `status` is 0 when no answer came from Transom's server. */
export class RequestFailure extends Error {
  constructor(status, { code, message, fields }) {
    super(message);
    Object.assign(this, { status, code, fields });
  }
}

const SLOW = { code: 'slow', message: 'The server is taking too long to answer.' };
export const UNREACHABLE = {
  code: 'unreachable',
  message: 'Transom can’t reach the server. Check your connection.',
};
const TOO_LARGE = { code: 'too_large', message: 'This is larger than the server accepts.' };

function fetchOptions({ method = 'GET', body, form, token, environmentId }) {
  const headers = {};
  if (token) headers.Authorization = `Bearer ${token}`;
  if (environmentId) headers['X-Environment'] = environmentId;
  if (body) headers['Content-Type'] = 'application/json';
  return { method, headers, body: form ?? (body && JSON.stringify(body)) };
}

async function answerIn(response, { bytes }) {
  if (response.ok && bytes) return new Uint8Array(await response.arrayBuffer());
  // A proxy has a size limit of its own, and waiting for a connection won't lift it.
  return response.status === 413 ? response.json().catch(() => TOO_LARGE) : response.json();
}

/** Makes the one function through which the app calls the server. */
export function createRequest({ apiUrl, onReachability, onUnauthorized }) {
  async function exchange(path, options) {
    const abort = new AbortController();
    const patience = options.form || options.bytes ? FILE_TIMEOUT_MS : REQUEST_TIMEOUT_MS;
    const timer = setTimeout(() => abort.abort(), patience);
    try {
      const response = await fetch(apiUrl + path, {
        ...fetchOptions(options),
        signal: abort.signal,
      });
      const { ok, status } = response;
      const answer = await answerIn(response, options);
      // Anything else came from something in between, such as a guest network's login page.
      if (ok || (answer.code && answer.message)) return { ok, status, answer };
    } catch {
      if (abort.signal.aborted) return { status: 0, answer: SLOW };
    } finally {
      clearTimeout(timer);
    }
    return { status: 0, answer: UNREACHABLE };
  }

  return async function request(path, options = {}) {
    const { ok, status, answer } = await exchange(path, options);
    onReachability(status !== 0);
    if (ok) return answer;
    if (status === 401 && options.token) onUnauthorized(options.token);
    throw new RequestFailure(status, answer);
  };
}
