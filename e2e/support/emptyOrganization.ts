import { execFileSync } from 'node:child_process';

import { PREVIEW_STORAGE_KEYS } from '../../dev/preview/storageKeys';
import { runWithDevServer, SERVER_DIRECTORY } from './devServer';
import { SERVER_PORT } from './environment';
import { expect, test as base } from './fixtures';
import { readEmailedCode } from './joining';

const PORT = String(Number(SERVER_PORT) + 2);
const API_URL = `http://localhost:${PORT}`;
const DATABASE_SUFFIX = 'e2e_setup';

function runServerScript(scriptArguments: string[], environment: Record<string, string> = {}): string {
  return execFileSync(process.execPath, ['--import', 'tsx', ...scriptArguments], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment },
    encoding: 'utf8',
  }).trim();
}

const emptyOrganization = {
  apiUrl: API_URL,

  /** The `storage` option of `openApp` that points the app at this server. */
  storage: { [PREVIEW_STORAGE_KEYS.apiUrl]: API_URL },

  /** Runs the `create-admin` command, and returns the password that it prints. */
  createAdmin(email: string, name: string): string {
    const DATABASE_URL = runServerScript(['dev/printScratchUrl.ts', DATABASE_SUFFIX]);
    const output = runServerScript(['src/commands/createAdmin.ts', '--email', email, '--name', name], {
      DATABASE_URL,
    });
    return output.replace(/^.*Password: /s, '');
  },

  readConfirmationCode: (email: string) => readEmailedCode(email, API_URL),

  async readInvitationCode(email: string): Promise<string> {
    const listEmails = async () => (await fetch(`${API_URL}/dev/emails?to=${email}`)).json();
    await expect.poll(listEmails).toHaveLength(1);
    return (await listEmails())[0].text.match(/code (\w+-\w+)/)[1];
  },
};

/** Adds a second dev server with an empty database, since other flows leave accounts in the shared one. */
export const test = base.extend<{ emptyOrganization: typeof emptyOrganization }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  emptyOrganization: ({}, use) =>
    runWithDevServer(PORT, ['--scratch', DATABASE_SUFFIX, '--no-seed'], () => use(emptyOrganization)),
});
