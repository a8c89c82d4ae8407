import { io } from 'socket.io-client';

/** Calls the real routes as one user, or as nobody. Replies are `{ status, body, headers, raw }`. */
export function createClient(app, token?: string) {
  async function request(method, url, payload?, headers = {}) {
    const authorization = token ? { authorization: `Bearer ${token}` } : {};
    const response = await app.api.inject({
      method,
      url,
      payload,
      headers: { ...authorization, ...headers },
    });
    const isJson =
      response.headers['content-type']?.includes('application/json') && response.body !== '';
    return {
      status: response.statusCode,
      body: isJson ? response.json() : response.body,
      headers: response.headers,
      raw: response.rawPayload,
    };
  }

  return {
    token,
    request,
    get: (url, query?) => request('GET', query ? `${url}?${new URLSearchParams(query)}` : url),
    post: (url, body?) => request('POST', url, body),
    put: (url, body?) => request('PUT', url, body),
    patch: (url, body?) => request('PATCH', url, body),
    delete: (url) => request('DELETE', url),

    upload(bytes, name = 'foto.jpg') {
      const form = new FormData();
      form.set('file', new Blob([bytes], { type: 'image/jpeg' }), name);
      return request('POST', '/photos', form);
    },

    /** A real socket. `received(event)` lists the payloads so far; wait for them with `expect.poll`. */
    async connect(options = {}) {
      const socket = io(app.address, {
        auth: { token },
        transports: ['websocket'],
        reconnection: false,
        forceNew: true,
        ...options,
      });
      app.sockets.push(socket);
      const events = [];
      socket.onAny((name, payload) => events.push({ name, payload }));
      await new Promise((resolve, reject) =>
        socket.once('connect', resolve).once('connect_error', reject),
      );
      const received = (event) =>
        events.filter(({ name }) => name === event).map(({ payload }) => payload);
      return Object.assign(socket, { received });
    },
  };
}
