import type { Route } from '../http/route.js';
import type { Task } from '../jobs/job.js';
import { accountRoutes } from './account/routes.js';
import { accountTasks } from './account/tasks.js';
import { authRoutes } from './auth/routes.js';
import { backofficeRoutes } from './backoffice/routes.js';
import { blockRoutes } from './blocks/routes.js';
import { boostRoutes } from './boosts/routes.js';
import { browseRoutes } from './browse/routes.js';
import { browseTasks } from './browse/tasks.js';
import { chatRoutes } from './chat/routes.js';
import { disputeRoutes } from './disputes/routes.js';
import { earningsRoutes } from './earnings/routes.js';
import { geoRoutes } from './geo/routes.js';
import { needRoutes } from './needs/routes.js';
import { needTasks } from './needs/tasks.js';
import { notificationRoutes } from './notifications/routes.js';
import { notificationTasks } from './notifications/tasks.js';
import { paymentRoutes } from './payments/routes.js';
import { paymentTasks } from './payments/tasks.js';
import { photoRoutes } from './photos/routes.js';
import { priceGuideRoutes } from './price-guide/routes.js';
import { providerRoutes } from './providers/routes.js';
import { quoteRoutes } from './quotes/routes.js';
import { reportRoutes } from './reports/routes.js';
import { reviewRoutes } from './reviews/routes.js';
import { systemRoutes } from './system/routes.js';
import { systemTasks } from './system/tasks.js';
import { userRoutes } from './users/routes.js';
import { verificationRoutes } from './verification/routes.js';
import { visitRoutes } from './visits/routes.js';
import { visitTasks } from './visits/tasks.js';

export const routes: Route[] = [
  ...accountRoutes,
  ...authRoutes,
  ...backofficeRoutes,
  ...blockRoutes,
  ...boostRoutes,
  ...browseRoutes,
  ...chatRoutes,
  ...disputeRoutes,
  ...earningsRoutes,
  ...geoRoutes,
  ...needRoutes,
  ...notificationRoutes,
  ...paymentRoutes,
  ...photoRoutes,
  ...priceGuideRoutes,
  ...providerRoutes,
  ...quoteRoutes,
  ...reportRoutes,
  ...reviewRoutes,
  ...systemRoutes,
  ...userRoutes,
  ...verificationRoutes,
  ...visitRoutes,
];

export const tasks: Task[] = [
  ...accountTasks,
  ...browseTasks,
  ...needTasks,
  ...notificationTasks,
  ...paymentTasks,
  ...systemTasks,
  ...visitTasks,
];
