import about from './about';
import account from './account';
import analytics from './analytics';
import common from './common';
import episodeEditor from './episode-editor';
import errors from './errors';
import feed from './feed';
import library from './library';
import moderation from './moderation';
import notifications from './notifications';
import productions from './productions';
import profile from './profile';
import search from './search';
import series from './series';
import seriesEditor from './series-editor';
import signIn from './sign-in';
import studio from './studio';

export default {
  about,
  account,
  analytics,
  common,
  episodeEditor,
  errors,
  feed,
  library,
  moderation,
  notifications,
  productions,
  profile,
  search,
  series,
  seriesEditor,
  signIn,
  studio,
};
