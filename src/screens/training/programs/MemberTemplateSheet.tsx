import { useState } from 'react';

import type { ProgramTemplateSummary } from '../../../api/generated';
import { Button, ListRow, Sheet, type SheetProps } from '../../../components';
import { useMemberOverview } from '../../../hooks/coaching/useRoster';
import { useProgramTemplates, type TemplateTarget } from '../../../hooks/training/useProgramTemplates';
import { describeTemplate, MemberTemplateForm } from './ApplyTemplateForm';
import { HealthNotice } from './HealthNotice';
import { PagedRows } from './PagedRows';

interface MemberTemplateSheetProps extends Pick<SheetProps, 'isVisible' | 'onClose'> {
  member: Omit<TemplateTarget, 'kind'>;
}

/** Chooses a template for one member. */
export function MemberTemplateSheet({ member, ...sheetProps }: MemberTemplateSheetProps) {
  return (
    <Sheet {...sheetProps} title="Apply a program">
      <TemplateSteps target={{ ...member, kind: 'member' }} onApplied={sheetProps.onClose} />
    </Sheet>
  );
}

function TemplateSteps({ target, onApplied }: { target: TemplateTarget; onApplied: () => void }) {
  const templates = useProgramTemplates();
  const [template, setTemplate] = useState<ProgramTemplateSummary | null>(null);
  const intake = useMemberOverview(target.id).data?.intake;

  if (template) {
    return (
      <>
        <ListRow
          icon="calendar"
          title={template.title}
          subtitle={describeTemplate(template)}
          control={<Button label="Change" variant="text" onPress={() => setTemplate(null)} />}
        />
        <MemberTemplateForm template={template} target={target} onApplied={onApplied} />
      </>
    );
  }
  return (
    <>
      <HealthNotice intake={intake} />
      <PagedRows
        query={templates}
        emptyText="There are no programs yet. A program lead can build one under Content."
        renderItem={(choice) => (
          <ListRow
            key={choice.id}
            icon="calendar"
            title={choice.title}
            subtitle={`${describeTemplate(choice)}\n${choice.description}`.trim()}
            onPress={() => setTemplate(choice)}
          />
        )}
      />
    </>
  );
}
