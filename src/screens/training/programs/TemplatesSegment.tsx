import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { ProgramTemplateSummary } from '../../../api/generated';
import {
  AppText,
  Button,
  Card,
  CardHeader,
  Chip,
  EmptyState,
  ListScreen,
  Row,
  SectionHeader,
} from '../../../components';
import { useProgramTemplates } from '../../../hooks/training/useProgramTemplates';
import { describeTemplate } from './ApplyTemplateForm';
import { TemplateTargetSheet } from './TemplateTargetSheet';

export function TemplatesSegment() {
  const navigation = useNavigation();
  const query = useProgramTemplates();
  const [appliedTemplate, setAppliedTemplate] = useState<ProgramTemplateSummary | null>(null);
  const addAction = {
    label: 'New program',
    icon: 'add',
    onPress: () => navigation.navigate('TemplateEditor'),
  } as const;

  return (
    <>
      <ListScreen
        query={query}
        items={query.data}
        keyExtractor={({ id }) => id}
        listHeader={query.data?.length ? <SectionHeader title="Templates" action={addAction} /> : undefined}
        renderItem={(template) => (
          <Card>
            <CardHeader title={template.title} />
            <Row>
              <Chip label={describeTemplate(template)} tone="primary" icon="calendar" />
            </Row>
            {template.description ? (
              <AppText variant="caption" tone="muted">
                {template.description}
              </AppText>
            ) : null}
            <Row>
              <Button
                label="Edit"
                accessibilityLabel={`Edit ${template.title}`}
                variant="secondary"
                size="small"
                style={styles.button}
                onPress={() => navigation.navigate('TemplateEditor', { templateId: template.id })}
              />
              <Button
                label="Apply"
                accessibilityLabel={`Apply ${template.title}`}
                variant="secondary"
                tone="primary"
                size="small"
                style={styles.button}
                onPress={() => setAppliedTemplate(template)}
              />
            </Row>
          </Card>
        )}
        emptyState={
          <EmptyState
            icon="calendar"
            title="Build your first program"
            message="Plan a few weeks once, then give them to a member or a whole cohort."
            action={addAction}
          />
        }
      />
      <TemplateTargetSheet template={appliedTemplate} onClose={() => setAppliedTemplate(null)} />
    </>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
