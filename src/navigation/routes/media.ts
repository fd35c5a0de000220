import { usePendingReviewCount } from '../../hooks/media/useSubmissions';
import { FormCheckScreen } from '../../screens/media/formChecks/FormCheckScreen';
import { FormChecksScreen } from '../../screens/media/formChecks/FormChecksScreen';
import { AddPhotosScreen } from '../../screens/media/photos/AddPhotosScreen';
import { ComparePhotosScreen } from '../../screens/media/photos/ComparePhotosScreen';
import { PhotoTimelineScreen } from '../../screens/media/photos/PhotoTimelineScreen';
import { ReviewQueueScreen } from '../../screens/media/reviews/ReviewQueueScreen';
import { ReviewScreen } from '../../screens/media/reviews/ReviewScreen';
import { SubmissionScreen } from '../../screens/media/submissions/SubmissionScreen';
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
