import { TEST_LOGINS } from '../test-logins.ts';

const AUDIENCE_SIZE = 300;
const TASTES = [
  ['fantasy', 'folklore'],
  ['fantasy', 'romance'],
  ['sci-fi', 'mystery'],
  ['slice of life', 'drama'],
  ['comedy', 'mystery'],
  ['adventure', 'summer'],
];

export interface DemoViewer {
  email: string;
  displayName: string;
  favoriteTags: string[];
  /** Episodes watched by series key, in place of a random history. 2.5 is halfway through episode 3. */
  progressBySeries?: Record<string, number>;
}

export function getAudienceEmail(index: number): string {
  return `audience${index + 1}@hitokoma.test`;
}

export const testViewers: DemoViewer[] = [
  {
    ...TEST_LOGINS.viewer,
    favoriteTags: ['fantasy', 'romance'],
    progressBySeries: { foxfire: 2.5, tram: 2, witch: 1, onsen: 1 },
  },
  {
    ...TEST_LOGINS.secondViewer,
    favoriteTags: ['sci-fi', 'mystery'],
    progressBySeries: { saturn: 1.5, anchovy: 2, garden: 1 },
  },
];

export const demoViewers: DemoViewer[] = [
  ...testViewers,
  ...Array.from({ length: AUDIENCE_SIZE }, (_, index) => ({
    email: getAudienceEmail(index),
    displayName: `Viewer ${index + 1}`,
    favoriteTags: TASTES[index % TASTES.length] ?? [],
  })),
];
