/** Records a caught `error`. `source` is a constant that names the failed step, such as `purchase`. */
export type ErrorReporter = (source: string, error: unknown) => void;

let reporter: ErrorReporter | undefined;

/** Makes `Services.reportError` reachable from code outside React. */
export function configureErrorReporting(nextReporter: ErrorReporter): void {
  reporter = nextReporter;
}

export function reportError(source: string, error: unknown): void {
  reporter?.(source, error);
}
