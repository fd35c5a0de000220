import { HabitsScreen } from '../../screens/habits/HabitsScreen';
import { HealthDataScreen } from '../../screens/habits/HealthDataScreen';
import { RemindersScreen } from '../../screens/habits/RemindersScreen';
import { WeighInsScreen } from '../../screens/habits/WeighInsScreen';
import { defineScreen } from '../defineRoute';

export const habitsRoutes = {
  Habits: defineScreen({
    component: HabitsScreen,
    title: 'Habits',
    path: 'habits/:habitKey?',
    audiences: ['member', 'lapsed'],
  }),
  WeighIns: defineScreen({
    component: WeighInsScreen,
    title: 'Weigh-ins',
    path: 'weigh-ins',
    audiences: ['member', 'lapsed'],
  }),
  HealthData: defineScreen({
    component: HealthDataScreen,
    title: 'Health data',
    path: 'health-data',
    audiences: ['member'],
  }),
  Reminders: defineScreen({
    component: RemindersScreen,
    title: 'Reminders',
    path: 'reminders',
    audiences: ['member'],
  }),
};
