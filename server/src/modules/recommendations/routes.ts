import { createRouter } from '../../http/router.ts';

export const router = createRouter();
