/** Calls a running server over HTTP. Replies are `{ status, body }`. */
export function remoteClient(address, token?) {
  async function request(method, path, body?) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(address + path, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      signal: AbortSignal.timeout(30_000),
    });
    const hasJson = response.headers.get('content-type')?.includes('application/json');
    return {
      status: response.status,
      body: hasJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  }

  return {
    token,
    request,
    get: (path) => request('GET', path),
    post: (path, body?) => request('POST', path, body),
    upload(bytes) {
      const form = new FormData();
      form.set('file', new Blob([bytes]), 'foto.jpg');
      return request('POST', '/photos', form);
    },
  };
}

/** The latest code that the server has printed for this address. */
export async function printedCode(server, email, from = 0) {
  const line = `Sign-in code for ${email}: `;
  const start = Math.max(from, server.output().lastIndexOf(line));
  return (await server.waitFor(new RegExp(`${RegExp.escape(line)}(\\d{6})`), start))[1];
}

/** Signs in as a person would: with the code from the mail, or else from the server's terminal. */
export async function signIn(server, email, mailServer?) {
  const stranger = remoteClient(server.address);
  const printedBefore = server.output().length;
  await stranger.post('/auth/code', { email });
  const code = mailServer
    ? mailServer.codeFor(email)
    : await printedCode(server, email, printedBefore);
  const { body } = await stranger.post('/auth/verify', { email, code });
  return { ...remoteClient(server.address, body.token), id: body.user.id };
}
