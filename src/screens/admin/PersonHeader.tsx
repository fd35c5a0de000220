import type { ReactNode } from 'react';

import { AppText, Avatar, Row, Stack } from '../../components';

interface PersonHeaderProps {
  person: { displayName: string; email: string };
  chip: ReactNode;
}

export function PersonHeader({ person, chip }: PersonHeaderProps) {
  return (
    <Row gap="lg">
      <Avatar name={person.displayName} size={64} />
      <Stack flex gap={2} align="flex-start">
        <AppText variant="title" role="heading">
          {person.displayName}
        </AppText>
        <AppText variant="caption" tone="muted" selectable>
          {person.email}
        </AppText>
        {chip}
      </Stack>
    </Row>
  );
}
