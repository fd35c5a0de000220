import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native-paper';

import type { SetupChecklist } from '../../api/generated';
import { Card, CardHeader, ErrorBanner, ListRow, ProgressBar, RowGroup, TickMark } from '../../components';
import { useLoadStarterRecipes } from '../../hooks/nutrition/useRecipes';
import { useLoadStarterLibrary } from '../../hooks/training/useContentItems';
import { InviteSheet } from './InviteSheet';

interface SetupChecklistCardProps {
  checklist: SetupChecklist;
}

export function SetupChecklistCard({ checklist }: SetupChecklistCardProps) {
  const navigation = useNavigation();
  const loadRecipes = useLoadStarterRecipes();
  const loadLibrary = useLoadStarterLibrary();
  const [isInviting, setIsInviting] = useState(false);

  const steps = [
    {
      isDone: checklist.hasCoach,
      title: 'Invite a coach',
      hint: 'Done once she joins with her code',
      start: () => setIsInviting(true),
    },
    {
      isDone: checklist.hasRecipes,
      isRunning: loadRecipes.isPending,
      title: 'Load the starter recipes',
      hint: 'Coaches build meal plans from them',
      start: () => loadRecipes.mutate({}),
    },
    {
      isDone: checklist.hasContent,
      isRunning: loadLibrary.isPending,
      title: 'Load the starter library',
      hint: 'Workouts, breathwork and programs',
      start: () => loadLibrary.mutate({}),
    },
    {
      isDone: checklist.hasCohort,
      title: 'Open a cohort',
      hint: 'Where new members meet a coach',
      start: () => navigation.navigate('CohortEditor'),
    },
    {
      isDone: checklist.hasWeeklySession,
      title: 'Schedule the weekly session',
      hint: 'Group coaching for everyone',
      start: () => navigation.navigate('SessionEditor'),
    },
    {
      isDone: checklist.hasForumTopic,
      title: 'Add community topics',
      hint: 'Members can post once there is one',
      start: () => navigation.navigate('ForumTopics'),
    },
  ];
  const doneCount = steps.filter(({ isDone }) => isDone).length;

  return (
    <Card>
      <CardHeader title="Set up your program" subtitle={`${doneCount} of ${steps.length} done`} />
      <ProgressBar label="Setup progress" progress={doneCount / steps.length} />
      <RowGroup variant="plain">
        {steps.map(({ isDone, isRunning, title, hint, start }) => (
          <ListRow
            key={title}
            leading={<TickMark isChecked={isDone} />}
            title={title}
            titleTone={isDone ? 'muted' : 'default'}
            subtitle={isDone ? 'Done' : hint}
            trailing={isRunning ? <ActivityIndicator size={18} aria-label="Loading" /> : undefined}
            onPress={isDone || isRunning ? undefined : start}
          />
        ))}
      </RowGroup>
      <ErrorBanner error={loadRecipes.error ?? loadLibrary.error} />
      <InviteSheet isVisible={isInviting} onClose={() => setIsInviting(false)} />
    </Card>
  );
}
