import { defineLaunchTests } from './launchCases';

defineLaunchTests();
