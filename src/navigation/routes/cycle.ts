import { CycleScreen } from '../../screens/cycle/CycleScreen';
import { defineScreen } from '../defineRoute';

export const cycleRoutes = {
  Cycle: defineScreen({
    component: CycleScreen,
    title: 'Cycle and symptoms',
    path: 'cycle',
    audiences: ['member', 'lapsed'],
  }),
};
