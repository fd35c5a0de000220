import { format } from 'node:util';

const problems: Error[] = [];

for (const level of ['warn', 'error'] as const) {
  const print = console[level];
  console[level] = (...args) => {
    problems.push(new Error(`console.${level}: ${format(...args)}`));
    print(...args);
  };
}

/** Throws the first console warning or error since the previous call. */
export function assertNoConsoleProblems(): void {
  const [firstProblem] = problems.splice(0);
  if (firstProblem) throw firstProblem;
}
