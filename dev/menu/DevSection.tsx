import { isAxiosError } from 'axios';
import { createContext, use, useState, type ReactNode } from 'react';

import { AppText, Button, Row, SectionHeader, Stack } from '../../src/components';

export const CloseMenuContext = createContext(() => {});

interface DevSectionProps {
  title: string;
  /** Each action closes the menu when it succeeds, and shows its error when it fails. */
  actions?: { label: string; run: () => unknown }[];
  children?: ReactNode;
}

export function DevSection({ title, actions = [], children }: DevSectionProps) {
  const closeMenu = use(CloseMenuContext);
  const [errorMessage, setErrorMessage] = useState('');

  async function runAction(run: () => unknown) {
    try {
      await run();
      closeMenu();
    } catch (error) {
      setErrorMessage((isAxiosError(error) && error.response?.data?.detail) || String(error));
    }
  }

  return (
    <Stack gap="sm">
      <SectionHeader title={title} />
      {children}
      <Row wrap gap="xs">
        {actions.map(({ label, run }) => (
          <Button key={label} label={label} variant="secondary" size="small" onPress={() => runAction(run)} />
        ))}
      </Row>
      {errorMessage ? <AppText tone="error">{errorMessage}</AppText> : null}
    </Stack>
  );
}
