import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { parseDevConfig } from './devConfig.js';
import { startSmtpSink } from './smtpSink.js';

const SERVER_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

export interface ListeningProcess {
  url: string;
  child: ChildProcess;
  /** Resolves to the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Starts a program on a free port, and waits for its JSON log line that names the `port`. */
export async function startListeningProcess(
  command: string,
  commandArguments: string[],
  environment: NodeJS.ProcessEnv,
): Promise<ListeningProcess> {
  const child = spawn(command, commandArguments, {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, PORT: '0', ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const killChild = () => child.kill('SIGKILL');
  process.on('exit', killChild);
  void exit.then(() => process.off('exit', killChild));

  for await (const line of createInterface(child.stdout)) {
    const port = /"port":(\d+)/.exec(line)?.[1];
    if (!port) continue;
    // Discards the rest of the log, so that the pipe never fills.
    setImmediate(() => child.stdout.resume());
    return {
      url: `http://127.0.0.1:${port}`,
      child,
      async stop(signal = 'SIGTERM') {
        child.kill(signal);
        return (await exit)[0];
      },
    };
  }
  throw new Error(`${command} ${commandArguments.join(' ')} exited before listening`);
}

/** `SMTP_URL` is a sink in the calling process, so the release process sends no email elsewhere. */
export async function createReleaseEnvironment(databaseUrl: string): Promise<NodeJS.ProcessEnv> {
  const { MEDIA_DIRECTORY, MEDIA_SIGNING_SECRET, PUBLIC_URL } = parseDevConfig({ DATABASE_URL: databaseUrl });
  return {
    NODE_ENV: 'production',
    LOG_LEVEL: 'info',
    DATABASE_URL: databaseUrl,
    MEDIA_DIRECTORY,
    MEDIA_SIGNING_SECRET,
    PUBLIC_URL,
    SMTP_URL: await startSmtpSink(),
    MAIL_FROM: 'hello@example.com',
  };
}

/** Starts the built release entry (`npm run build`), for benchmarks and fault tests. */
export async function startReleaseProcess(
  databaseUrl: string,
  environment: NodeJS.ProcessEnv = {},
): Promise<ListeningProcess> {
  return startListeningProcess('sh', ['start.sh'], {
    ...(await createReleaseEnvironment(databaseUrl)),
    ...environment,
  });
}
