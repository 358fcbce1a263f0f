import { io } from 'socket.io-client';

/**
 * A caller of the real HTTP API. `get`, `post` and the rest resolve to the answer's body, and
 * reject with `{ status, code, message, fields }` on a refusal.
 */
export function clientOf(url, token?) {
  const headers = token ? { authorization: `Bearer ${token}` } : {};

  function send(method, path, body?) {
    const asIs = body === undefined || body instanceof FormData;
    return fetch(url + path, {
      body: asIs ? body : JSON.stringify(body),
      headers: asIs ? headers : { ...headers, 'content-type': 'application/json' },
      method,
    });
  }

  async function call(method, path, body?) {
    const response = await send(method, path, body);
    const answer = await response.json();
    if (!response.ok) {
      const refusal = { ...answer, call: `${method} ${path}`, status: response.status };
      throw Object.assign(new Error(answer.message), refusal);
    }
    return answer;
  }

  return {
    delete: (path) => call('DELETE', path),
    get: (path) => call('GET', path),
    /** Opens a socket. `heard(name)` lists the payloads of that event so far. */
    async listen() {
      const socket = io(url, {
        auth: { token },
        forceNew: true,
        reconnection: false,
        transports: ['websocket'],
      });
      const events = [];
      socket.onAny((name, payload) => events.push({ name, payload }));
      await new Promise((resolve, reject) =>
        socket.on('connect', resolve).on('connect_error', reject),
      );
      const heard = (name) =>
        events.filter((event) => event.name === name).map(({ payload }) => payload);
      return { events, heard, socket };
    },
    patch: (path, body) => call('PATCH', path, body),
    post: (path, body = {}) => call('POST', path, body),
    put: (path, body = {}) => call('PUT', path, body),
    send,
    token,
  };
}
