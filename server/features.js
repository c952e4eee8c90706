import { accountRoutes } from './account/routes.js';
import { serviceRoutes } from './service/routes.js';

export const FEATURES = [serviceRoutes, accountRoutes];
