/** The addresses of the servers that globalSetup starts for one Playwright run. */
type Stack = { apiUrl: string; previewUrl: string; gameUrl: string; databaseUrl: string };

/** Publishes the addresses to the worker processes, which inherit the environment. */
export function setStack(stack: Stack): void {
  process.env.E2E_STACK = JSON.stringify(stack);
}

export function getStack(): Stack {
  if (!process.env.E2E_STACK) throw new Error('E2E_STACK is unset: globalSetup has not run');
  return JSON.parse(process.env.E2E_STACK);
}
