import { usePendingReviewCount } from '../../hooks/useSubmissions';
import { FormCheckScreen } from '../../screens/formChecks/FormCheckScreen';
import { FormChecksScreen } from '../../screens/formChecks/FormChecksScreen';
import { AddPhotosScreen } from '../../screens/photos/AddPhotosScreen';
import { ComparePhotosScreen } from '../../screens/photos/ComparePhotosScreen';
import { PhotoTimelineScreen } from '../../screens/photos/PhotoTimelineScreen';
import { ReviewQueueScreen } from '../../screens/reviews/ReviewQueueScreen';
import { ReviewScreen } from '../../screens/reviews/ReviewScreen';
import { SubmissionScreen } from '../../screens/submissions/SubmissionScreen';
import { STAFF_AUDIENCES } from '../audiences';
import { defineScreen, defineTab } from '../defineRoute';

const OWNER_AUDIENCES = ['member', 'lapsed'] as const;
const HISTORY_AUDIENCES = [...OWNER_AUDIENCES, ...STAFF_AUDIENCES];

export const mediaRoutes = {
  FormCheck: defineScreen({
    component: FormCheckScreen,
    title: 'Form check',
    path: 'form-checks/new',
    audiences: ['member'],
  }),
  FormChecks: defineScreen({
    component: FormChecksScreen,
    title: 'Form checks',
    path: 'form-checks',
    audiences: HISTORY_AUDIENCES,
  }),
  AddPhotos: defineScreen({
    component: AddPhotosScreen,
    title: 'Add photos',
    path: 'photos/new',
    audiences: ['member'],
  }),
  PhotoTimeline: defineScreen({
    component: PhotoTimelineScreen,
    title: 'Photos',
    path: 'photos',
    audiences: HISTORY_AUDIENCES,
  }),
  ComparePhotos: defineScreen({
    component: ComparePhotosScreen,
    title: 'Compare',
    path: 'photos/compare',
    audiences: HISTORY_AUDIENCES,
  }),
  Submission: defineScreen({
    component: SubmissionScreen,
    title: 'Feedback',
    path: 'submissions/:submissionId',
    audiences: OWNER_AUDIENCES,
  }),
  Review: defineScreen({
    component: ReviewScreen,
    title: 'Review',
    path: 'submissions/:submissionId',
    audiences: STAFF_AUDIENCES,
  }),
  Reviews: defineTab({
    component: ReviewQueueScreen,
    title: 'Reviews',
    path: 'reviews',
    audiences: STAFF_AUDIENCES,
    icon: 'videocam',
    order: 2,
    useBadgeCount: usePendingReviewCount,
  }),
};
