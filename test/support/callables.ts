import { functionUrl, HOST, PORTS } from '../../dev/addresses';

async function postJson(url: string, body: object, headers = {}) {
  const options = {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  };
  return (await fetch(url, options)).json();
}

/** Calls a function as the agent, or signed out. Resolves to `{ result }` or `{ error }`. */
export async function callAs(agent: { email: string; password: string } | null, name: string, data: unknown = null) {
  const signInUrl = `http://${HOST}:${PORTS.auth}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=any`;
  const token = agent && (await postJson(signInUrl, { email: agent.email, password: agent.password })).idToken;
  return postJson(functionUrl(name), { data }, token ? { authorization: `Bearer ${token}` } : {});
}
