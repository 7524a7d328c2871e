export default {
  sectionTitle: 'About',
  title: 'About Hitokoma',
  description: 'Version, terms and privacy',
  version: 'Version {{version}}',
  tagline:
    'Hitokoma means “one frame”. Short anime from creators and studios, one swipe at a time.',
  terms: {
    title: 'Terms of use',
    description: 'For everyone who watches',
    summary:
      'Hitokoma is free to watch, with or without an account. By using it, you agree to respect the people who make its anime.',
    sections: {
      account: {
        title: 'Your account',
        body: 'You sign in with a code sent to your e-mail address. Anyone who can read that inbox can sign in as you, so keep it safe and never share a code.',
      },
      rights: {
        title: 'The anime belongs to its makers',
        body: 'You can watch episodes here and share links to them. Don’t copy, re-upload or sell them without permission from their makers.',
      },
      conduct: {
        title: 'Play fair',
        body: 'Don’t pretend to be someone else, harass anyone, inflate likes or views, send reports you know are false, or disrupt the service.',
      },
      reports: {
        title: 'Reporting and blocking',
        body: 'Anyone can report an episode. After reports from three people, it’s hidden until a moderator restores or removes it.\nYou can also block a creator or a production, which takes them out of your feeds, search and notifications.',
      },
      availability: {
        title: 'Episodes can go away',
        body: 'Creators can change, unpublish or delete their work at any time, including work in your library. The service can also be interrupted.',
      },
      leaving: {
        title: 'Leaving',
        body: 'You can delete your account at any time in Profile. Privacy explains what is deleted with it.',
      },
    },
  },
  postingTerms: {
    title: 'Posting terms',
    description: 'For creators and productions',
    summary:
      'Post only short anime that you made or have permission to post. You keep the rights to your work.',
    sections: {
      allowed: {
        title: 'What you can post',
        body: 'Animation that is vertical or square, 3 seconds to 5 minutes long and at most 200 MB.\nYou need the rights to everything in it, including characters, music and voices. Credit people truthfully.',
      },
      prohibited: {
        title: 'What you can’t post',
        body: 'Sexual content, graphic violence, hate or harassment, work that infringes a copyright, video that isn’t anime, spam and scams. This also goes for names, bios, avatars, covers and subtitles.',
      },
      license: {
        title: 'Your rights',
        body: 'Your work stays yours. You allow Hitokoma to store it, convert it for playback, make preview images, and show it in the app and on shared links while it’s public.\nYou can make your own episodes private or delete them at any time.',
      },
      productions: {
        title: 'Working in a production',
        body: 'Every member can edit and publish a production’s series. Only its owner can delete released work or move a series out.\nIf you leave or are removed, the series and your credits stay with the production.',
      },
      review: {
        title: 'Review',
        body: 'Moderators review reported episodes, and one that three people report is hidden until then. You see the outcome in Studio. A removed episode can’t be published again.',
      },
    },
  },
  privacy: {
    title: 'Privacy',
    description: 'What is stored, and who sees it',
    summary:
      'Hitokoma stores what it needs to run your account and recommend anime. It has no ads and no third-party trackers, and never asks for your location or contacts.',
    sections: {
      account: {
        title: 'Your account',
        body: 'We store your e-mail address, your display name and when you joined. Other users can’t see them, and we only e-mail you sign-in codes.\nCodes and sign-ins are stored as one-way hashes. A sign-in ends after 90 days without use.',
      },
      watching: {
        title: 'What you watch',
        body: 'While you’re signed in, we store which episodes you watch or skip, when, for how long and where you stopped. With your likes, favorites and follows, this sets your taste in tags and trains our recommendations. Creators see only totals.\nClearing your history removes the list and where you stopped. The viewing records and your taste stay until you delete your account.\nThe order of your For you feed is kept for 24 hours.',
      },
      reactions: {
        title: 'Likes, follows and blocks',
        body: 'Your likes, favorites, follows and blocks are stored until you undo them. Other users see counts, never who is behind them, and no one is told about a block. Your notifications are stored for you alone.',
      },
      publishing: {
        title: 'What you publish',
        body: 'Creator and production pages, their members, credits and published episodes are public. Drafts and private episodes are open only to the people who can edit them, and to moderators if they were reported.\nLocation and other metadata are removed from your images and videos. Unused images and unfinished uploads are deleted after 24 hours.',
      },
      reports: {
        title: 'Reports',
        body: 'A report stores its reason and note, the episode’s and series’ titles and their owner’s name. It’s linked to your account or, if you’re signed out, to a one-way hash of your IP address. Moderators don’t see who sent it.\nReports and decisions are kept with no time limit, even after the episode is deleted.',
      },
      network: {
        title: 'Logs and limits',
        body: 'To limit abuse, we count some requests for about two hours at most, under a one-way hash of your account, e-mail address or IP address.\nOur request log holds the path, result and duration of a request. It has no IP addresses or search words.',
      },
      device: {
        title: 'On this device',
        body: 'The app keeps your sign-in, the last five feed items, recent searches, viewing records that wait to be sent and unfinished uploads. Signing out clears them. Your settings and cached artwork and video stay.',
      },
      deletion: {
        title: 'Deleting your account',
        body: 'Delete account, in Profile, erases your personal data, creator page, credits and your own series with their videos. A production you own passes to its longest-standing member, or is deleted with its series if there is none.\nYour reports stay, without the link to you. Reports about your episodes keep their titles and your creator name.',
      },
    },
  },
} as const;
