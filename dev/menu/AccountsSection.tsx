import { useEffect, useState } from 'react';

import type { Authentication } from '../../src/api/generated';
import { endAuthSession, startAuthSession } from '../../src/hooks/accounts/useAuthSession';
import { controlApi } from '../controlApi';
import { DevSection } from './DevSection';

interface DemoLogin {
  email: string;
  label: string;
}

async function switchAccount(email: string): Promise<void> {
  const { data } = await controlApi.post<Authentication>('/sessions', { email });
  await endAuthSession();
  await startAuthSession(data);
}

export function AccountsSection() {
  const [logins, setLogins] = useState<DemoLogin[]>([]);
  useEffect(() => {
    void controlApi.get<DemoLogin[]>('/demo-logins').then(({ data }) => setLogins(data));
  }, []);

  return (
    <DevSection
      title="Sign in as"
      actions={logins.map(({ email, label }) => ({ label, run: () => switchAccount(email) }))}
    />
  );
}
