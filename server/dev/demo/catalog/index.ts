import { capybaraOnsen } from './series/capybara-onsen.ts';
import { detectiveAnchovy } from './series/detective-anchovy.ts';
import { fortyFathoms } from './series/forty-fathoms.ts';
import { foxfireRoad } from './series/foxfire-road.ts';
import { koiWeather } from './series/koi-weather.ts';
import { learnerWitch } from './series/learner-witch.ts';
import { lighthouseWhale } from './series/lighthouse-whale.ts';
import { rooftopGarden } from './series/rooftop-garden.ts';
import { saturnMail } from './series/saturn-mail.ts';
import { tramToTheSea } from './series/tram-to-the-sea.ts';

export const catalog = [
  koiWeather,
  foxfireRoad,
  detectiveAnchovy,
  tramToTheSea,
  learnerWitch,
  capybaraOnsen,
  saturnMail,
  rooftopGarden,
  fortyFathoms,
  lighthouseWhale,
];
