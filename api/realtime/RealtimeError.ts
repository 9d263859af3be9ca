import type { FieldProblem, Problem } from '@/api/problem';

/** A failed request. The functions of `@/api/problem` read it like an HTTP error. */
export class RealtimeError extends Error implements Problem {
  readonly code: string;
  readonly status?: number;
  readonly errors?: FieldProblem[];

  constructor(problem: Problem, cause: string) {
    super(`realtime request failed with ${problem.code}: ${cause}`);
    this.code = problem.code;
    this.status = problem.status;
    this.errors = problem.errors;
  }
}
