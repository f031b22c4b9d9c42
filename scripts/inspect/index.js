// Runs the app's own code from the shell and prints one JSON line per argument.

const USAGE = `Usage: npm run -s inspect -- COMMAND
  servers FILE…
  rules FILE…
  route --country CODE [--block-ads] HOST…`;

/** Each module's default export maps the arguments to one result apiece. */
const COMMAND_LOADERS = new Map([
  ['servers', () => import('./servers')],
  ['rules', () => import('./rules')],
  ['route', () => import('./route')],
]);

async function runCommand([commandName, ...commandArguments]) {
  const loadCommand = COMMAND_LOADERS.get(commandName);
  if (!loadCommand || commandArguments.length === 0) {
    throw new Error(USAGE);
  }
  const { default: inspectArguments } = await loadCommand();
  for (const result of await inspectArguments(commandArguments)) {
    console.log(JSON.stringify(result));
  }
}

runCommand(process.argv.slice(2)).catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
