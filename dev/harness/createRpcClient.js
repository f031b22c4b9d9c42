/**
 * Returns a function that calls a method of Go's net/rpc/jsonrpc over the
 * standard input and output of `program`.
 * @param {import('./startProgram').Program} program
 * @param {string} serviceName
 */
export function createRpcClient(program, serviceName) {
  const pendingCalls = new Map();
  let nextId = 0;

  program.lines.on('line', line => {
    const response = JSON.parse(line);
    pendingCalls.get(response.id)(response);
    pendingCalls.delete(response.id);
  });

  return async function callMethod(methodName, parameters = {}) {
    const id = nextId++;
    const method = `${serviceName}.${methodName}`;
    const request = JSON.stringify({ id, method, params: [parameters] });
    program.child.stdin.write(`${request}\n`);
    const { result, error } = await Promise.race([
      new Promise(resolve => pendingCalls.set(id, resolve)),
      program.exited.then(status => ({ error: `exited with ${status}` })),
    ]);
    if (error) {
      throw new Error(`${method}: ${error}`);
    }
    return result;
  };
}
