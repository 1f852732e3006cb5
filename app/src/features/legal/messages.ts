import { AUTO_HIDE_REPORTER_COUNT } from '@reading-habit/core/moderation/rules';

interface LegalDocument {
  title: string;
  introduction: string;
  sections: { heading: string; text: string }[];
}

const rules: LegalDocument = {
  title: 'Community rules',
  introduction:
    'This is a place to talk about books. These rules apply to everything that other readers can see, your nickname and photos included.',
  sections: [
    {
      heading: 'Argue with the book, not the reader',
      text: 'Dislike any book as much as you want. Don’t insult, threaten or harass people, or attack them for who they are.',
    },
    {
      heading: 'Keep it safe and legal',
      text: 'No sexual or graphically violent images, nothing that endangers children or encourages harm, and no pirated books.',
    },
    {
      heading: 'Be yourself',
      text: 'No spam, advertising or paid reviews. Don’t pose as someone else, or use extra accounts to report or get around a block.',
    },
    {
      heading: 'Respect privacy, and endings',
      text: 'Don’t share anyone’s personal details or photos without their consent. Warn before you give away a plot.',
    },
    {
      heading: 'Report and block',
      text: `Open the menu beside a post, comment, review or profile to report it, or to block its author. An item that ${AUTO_HIDE_REPORTER_COUNT} readers report is hidden until a moderator decides. Authors aren’t told who reported them.`,
    },
    {
      heading: 'When a rule is broken',
      text: 'Moderators can hide the item and suspend the account. If you think a decision was wrong, write to us.',
    },
  ],
};

const privacy: LegalDocument = {
  title: 'Privacy',
  introduction: 'Your reading is your own. This is what the app keeps, and who can see it.',
  sections: [
    {
      heading: 'What we keep',
      text: 'Your email address, profile and time zone. Your reading log, roadmaps, challenges and reminders. What you write, upload and like, whom you follow or block, and what you report. If you allow push notifications, a token for your device.',
    },
    {
      heading: 'What stays private',
      text: 'Other readers never see your email address. Your log, notes, roadmaps and hand-added books stay private unless you share them. Joining a roadmap shows your step to the others who join it. Your progress counts, without your name, towards a book’s reader count, its average progress and recommendations.',
    },
    {
      heading: 'What others see',
      text: 'Anyone can read your reviews, with your nickname and photo, without signing in. Signed-in readers also see your bio, level, badges, posts, comments, followers and whom you follow. A block works only while the other reader is signed in.',
    },
    {
      heading: 'Photos',
      text: 'Location and camera details are removed from every photo. Anyone who has the address of a photo you published can open it, until it’s hidden or deleted.',
    },
    {
      heading: 'Reports',
      text: 'Moderators see who made a report, the reason, and a copy of the item, even if its author later edits or deletes it. Reported photos are kept until a moderator decides, and reported text until its author’s account is deleted.',
    },
    {
      heading: 'Other services',
      text: 'Our mail provider gets your address to deliver sign-in codes. Where push notifications are on, they pass through Expo, and Apple or Google. The app has no analytics. Data is encrypted on its way to our server, which uses your network address only to limit requests.',
    },
    {
      heading: 'On your device',
      text: 'The app stores your sign-in and a copy of your log, so that it works offline. Signing out erases both.',
    },
    {
      heading: 'Deleting your data',
      text: 'Choose “Delete my data” in Settings. Your profile is hidden at once, and your account, log, reviews and photos are erased within 30 days. Posts and comments stay as “deleted reader”, unless you choose to erase them too.',
    },
  ],
};

export const messages = {
  rules,
  privacy,
  signInNotice: 'By signing in you agree to follow the community rules.',
  contact: 'Contact',
  contactHint: 'For questions, appeals and requests about your data',
  noContact: 'The operator of this server hasn’t given a contact address.',
  contactFailed: 'Couldn’t load the contact address',
  noMailApp: 'Couldn’t open a mail app',
  retry: 'Retry',
};
