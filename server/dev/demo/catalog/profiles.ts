import { TEST_LOGINS } from '../test-logins.ts';
import type { CreatorKey, DemoCreator, DemoProduction, ProductionKey } from './types.ts';

export const demoCreators: Record<CreatorKey, DemoCreator> = {
  mio: {
    email: TEST_LOGINS.creator.email,
    name: TEST_LOGINS.creator.displayName,
    bio: 'I draw foxes, shrines and the long way home. A new episode every week.',
    avatarScene: 'foxfire-2',
  },
  sora: {
    email: 'sora@hitokoma.test',
    name: 'Sora Kisaragi',
    bio: 'Background painter turned director. Mostly clouds.',
    avatarScene: 'koi-2',
  },
  ren: {
    email: 'ren@hitokoma.test',
    name: 'Ren Kurosawa',
    bio: 'Hard-boiled stories, soft-boiled cats. Animated alone, after work.',
    avatarScene: 'anchovy-2',
  },
  yui: {
    email: 'yui@hitokoma.test',
    name: 'Yui Hoshino',
    bio: 'Writer and character animator. Passed my driving test on the seventh try.',
    avatarScene: 'witch-2',
  },
  taro: {
    email: 'taro@hitokoma.test',
    name: '湯川たろう',
    bio: 'のんびりしたアニメを、のんびり作っています。Slow anime, made slowly.',
    avatarScene: 'onsen-1',
  },
  nao: {
    email: 'nao@hitokoma.test',
    name: 'Nao Amano',
    bio: 'Small people, very large places.',
    avatarScene: 'saturn-3',
  },
  kei: {
    email: 'kei@hitokoma.test',
    name: 'Kei Otowa',
    bio: 'Composer. I own eleven music boxes and would love to score your short.',
    avatarScene: 'garden-2',
  },
};

export const demoProductions: Record<ProductionKey, DemoProduction> = {
  paperCrane: {
    name: 'Paper Crane Pictures',
    bio: 'Four friends making quiet stories about small kindnesses.',
    avatarScene: 'tram-2',
    owner: 'mio',
    members: ['yui', 'taro', 'kei'],
    requestingCreators: ['ren'],
  },
  hanabi: {
    name: 'Hanabi Works',
    bio: 'It is always summer here. Bright, short and gone too soon.',
    avatarScene: 'koi-1',
    owner: 'sora',
    members: ['ren', 'kei'],
    invitedCreators: ['mio'],
  },
  orbit: {
    name: 'Little Orbit',
    bio: 'Pocket-sized adventures from the sea floor to the outer planets.',
    avatarScene: 'saturn-2',
    owner: 'nao',
    members: ['sora', 'kei'],
  },
};
