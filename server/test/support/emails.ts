import type { startTestServer } from './testServer.js';

type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Runs the queued jobs, then returns what was sent to `address`, oldest first. */
export async function listEmails({ context, runJobs }: TestServer, address: string) {
  await runJobs();
  return context.mailer.sentEmails.filter(({ to }) => to === address);
}

/** The codes of the newest email to `address`, and a six-digit code that differs from `code`. */
export async function readCodes(server: TestServer, address: string) {
  const { text } = (await listEmails(server, address)).at(-1);
  const [code] = text.match(/\d{6}/);
  const [longCode] = text.match(/\w{5}-\w{5}/);
  return { code, longCode, wrongCode: code === '000000' ? '000001' : '000000' };
}
