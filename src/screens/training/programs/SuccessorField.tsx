import { useState } from 'react';

import type { ProgramTemplate } from '../../../api/generated';
import { Icon, ListRow, RowGroup, Sheet } from '../../../components';
import { useProgramTemplates } from '../../../hooks/training/useProgramTemplates';
import { describeTemplate } from './ApplyTemplateForm';
import { PagedRows } from './PagedRows';

type Successor = ProgramTemplate['successor'];

interface SuccessorFieldProps {
  /** The template that is being edited. */
  templateId: string;
  value: Successor;
  onChange: (successor: Successor) => void;
}

export function SuccessorField({ templateId, value, onChange }: SuccessorFieldProps) {
  const [isChoosing, setIsChoosing] = useState(false);

  function selectSuccessor(successor: Successor) {
    onChange(successor);
    setIsChoosing(false);
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon="play-skip-forward"
          title="Followed by"
          subtitle={value?.title ?? 'Her coach chooses'}
          onPress={() => setIsChoosing(true)}
        />
      </RowGroup>
      <Sheet
        isVisible={isChoosing}
        onClose={() => setIsChoosing(false)}
        title="Followed by"
        subtitle="When this program ends, her coach publishes the next one from Next week's plans."
      >
        <SuccessorOptions templateId={templateId} value={value} onChange={selectSuccessor} />
      </Sheet>
    </>
  );
}

function SuccessorOptions({ templateId, value, onChange }: SuccessorFieldProps) {
  const templates = useProgramTemplates();
  const checkmark = <Icon name="checkmark" size={20} tone="primary" />;
  return (
    <>
      <ListRow
        icon="person"
        iconTone="muted"
        title="Her coach chooses"
        trailing={value ? null : checkmark}
        onPress={() => onChange(null)}
      />
      <PagedRows
        query={templates}
        emptyText="There are no other programs yet."
        renderItem={(template) => (
          <ListRow
            key={template.id}
            icon={template.id === templateId ? 'repeat' : 'calendar'}
            title={template.title}
            subtitle={template.id === templateId ? 'Repeat this program' : describeTemplate(template)}
            trailing={template.id === value?.id ? checkmark : null}
            onPress={() => onChange({ id: template.id, title: template.title })}
          />
        )}
      />
    </>
  );
}
