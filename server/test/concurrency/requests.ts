export async function getBody(user, path, query = {}) {
  return (await user.api.get(path).query(query)).body;
}

/** Returns a function that sends the request. */
export function prepareRequest(user, method, path, body?) {
  return async () => user.api[method](path).send(body);
}
