import { purchaseRoutes } from './purchases.js';
import { subscriptionRoutes } from './subscriptions.js';

export const billingRoutes = [...purchaseRoutes, ...subscriptionRoutes];
