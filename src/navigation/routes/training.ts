import { ContentEditorScreen } from '../../screens/training/content/ContentEditorScreen';
import { ContentScreen } from '../../screens/training/content/ContentScreen';
import { ExerciseEditorScreen } from '../../screens/training/exercises/ExerciseEditorScreen';
import { ExercisesScreen } from '../../screens/training/exercises/ExercisesScreen';
import { MemberExercisesScreen } from '../../screens/training/exercises/MemberExercisesScreen';
import { TrainingSetupScreen } from '../../screens/training/exercises/TrainingSetupScreen';
import { DownloadsScreen } from '../../screens/training/downloads/DownloadsScreen';
import { LibraryScreen } from '../../screens/training/library/LibraryScreen';
import { PlayerScreen } from '../../screens/training/player/PlayerScreen';
import { WorkoutLogEditorScreen } from '../../screens/training/player/WorkoutLogEditorScreen';
import { MemberProgramScreen } from '../../screens/training/programs/MemberProgramScreen';
import { TemplateEditorScreen } from '../../screens/training/programs/TemplateEditorScreen';
import { ExerciseHistoryScreen } from '../../screens/training/progress/ExerciseHistoryScreen';
import { MeasurementsScreen } from '../../screens/training/progress/MeasurementsScreen';
import { ProgressScreen } from '../../screens/training/progress/ProgressScreen';
import { RecordsScreen } from '../../screens/training/progress/RecordsScreen';
import { StreakScreen } from '../../screens/training/progress/StreakScreen';
import { WorkoutHistoryScreen } from '../../screens/training/progress/WorkoutHistoryScreen';
import { WeekScreen } from '../../screens/training/week/WeekScreen';
import { LEAD_AUDIENCES, STAFF_AUDIENCES } from '../audiences';
import { defineScreen, defineTab } from '../defineRoute';

const HISTORY_AUDIENCES = ['member', 'lapsed', ...STAFF_AUDIENCES] as const;

export const trainingRoutes = {
  Library: defineTab({
    component: LibraryScreen,
    title: 'Library',
    path: 'library',
    audiences: ['member'],
    icon: 'barbell',
    order: 3,
  }),
  Downloads: defineScreen({
    component: DownloadsScreen,
    title: 'Downloads',
    path: 'downloads',
    audiences: ['member'],
  }),
  Player: defineScreen({
    component: PlayerScreen,
    title: '',
    path: 'player/:contentId',
    audiences: ['member'],
  }),
  WorkoutLogEditor: defineScreen({
    component: WorkoutLogEditorScreen,
    title: 'Edit log',
    path: 'workout-logs/:date/:workoutLogId',
    audiences: ['member'],
  }),
  Week: defineScreen({ component: WeekScreen, title: 'Your week', path: 'week', audiences: ['member'] }),
  Progress: defineTab({
    component: ProgressScreen,
    title: 'Progress',
    path: 'progress',
    audiences: ['member', 'lapsed'],
    icon: 'trending-up',
    order: 4,
  }),
  Measurements: defineScreen({
    component: MeasurementsScreen,
    title: 'Measurements',
    path: 'members/:memberId/measurements',
    audiences: HISTORY_AUDIENCES,
  }),
  Streak: defineScreen({
    component: StreakScreen,
    title: 'Workout streak',
    path: 'members/:memberId/streak',
    audiences: HISTORY_AUDIENCES,
  }),
  Records: defineScreen({
    component: RecordsScreen,
    title: 'Personal records',
    path: 'members/:memberId/records',
    audiences: HISTORY_AUDIENCES,
  }),
  ExerciseHistory: defineScreen({
    component: ExerciseHistoryScreen,
    title: '',
    path: 'members/:memberId/records/:exerciseId',
    audiences: HISTORY_AUDIENCES,
  }),
  WorkoutHistory: defineScreen({
    component: WorkoutHistoryScreen,
    title: 'Workout history',
    path: 'members/:memberId/workouts',
    audiences: HISTORY_AUDIENCES,
  }),
  Content: defineTab({
    component: ContentScreen,
    title: 'Content',
    path: 'content/:section(library|programs|recipes|sessions|exercises)?',
    audiences: STAFF_AUDIENCES,
    icon: 'albums',
    order: 4,
  }),
  ContentEditor: defineScreen({
    component: ContentEditorScreen,
    title: '',
    path: 'content-editor/:contentId?',
    audiences: LEAD_AUDIENCES,
  }),
  Exercises: defineScreen({
    component: ExercisesScreen,
    title: 'Exercises',
    path: 'exercises',
    audiences: STAFF_AUDIENCES,
  }),
  ExerciseEditor: defineScreen({
    component: ExerciseEditorScreen,
    title: '',
    path: 'exercise-editor/:exerciseId?',
    audiences: STAFF_AUDIENCES,
  }),
  MemberExercises: defineScreen({
    component: MemberExercisesScreen,
    title: 'Exercises',
    path: 'members/:memberId/exercises',
    audiences: STAFF_AUDIENCES,
  }),
  TrainingSetup: defineScreen({
    component: TrainingSetupScreen,
    title: 'Training setup',
    path: 'settings/training',
    audiences: ['member'],
  }),
  TemplateEditor: defineScreen({
    component: TemplateEditorScreen,
    title: '',
    path: 'program-editor/:templateId?',
    audiences: LEAD_AUDIENCES,
  }),
  MemberProgram: defineScreen({
    component: MemberProgramScreen,
    title: 'Workouts',
    path: 'members/:memberId/program',
    audiences: STAFF_AUDIENCES,
  }),
};
