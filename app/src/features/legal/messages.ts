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
      text: 'Don’t share anyone’s personal details or photos without their consent. Turn on “Contains spoilers” before you give away a plot, and keep a thought to its place in the book.',
    },
    {
      heading: 'Report and block',
      text: `Open the menu beside a post, thought, comment, review, roadmap or profile to report it, or to block its author. An item that ${AUTO_HIDE_REPORTER_COUNT} readers report is hidden until a moderator decides. Authors aren’t told who reported them.`,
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
      text: 'Your email address, profile and time zone. Your reading log, notes, goals, roadmaps, challenges, points and reminders. What you write, upload and like, the thoughts you reveal, the roadmaps you join, whom you follow or block, and what you report. If you allow push notifications, a token for your device.',
    },
    {
      heading: 'Imports and exports',
      text: 'An import adds books, dates, ratings and notes to your private log, and publishes none of it. We keep the file’s name and a report of its problems, but not the file. You can export your data from Settings at any time.',
    },
    {
      heading: 'What stays private',
      text: 'Other readers never see your email address. Your log, notes, roadmaps and hand-added books stay private unless you share them. Joining a roadmap shows which of its books you’re on to the others who join it, until you leave. Any signed-in reader can join. Your progress counts, without your name, towards a book’s reader count, its average progress and recommendations.',
    },
    {
      heading: 'What others see',
      text: 'Anyone can read your reviews and published roadmaps, with your nickname and photo, without signing in. Signed-in readers also see your bio, level, badges, posts, thoughts, comments, followers and whom you follow. A thought shows its book and its place in it, even while its text is locked. You may be suggested to other readers because of your reviews and published roadmaps, never because of your log. A block works only while the other reader is signed in.',
    },
    {
      heading: 'Photos',
      text: 'Location and camera details are removed from every photo. Your profile photo is public. The photos in your posts open only for signed-in readers who can see the post.',
    },
    {
      heading: 'Reports',
      text: 'Moderators see who made a report, the reason, and a copy of the item, even if its author later edits or deletes it. Reported photos are kept until a moderator decides, and reported text until its author’s account is deleted.',
    },
    {
      heading: 'Other services',
      text: 'Our mail provider gets your address to deliver sign-in codes. Where push notifications are on, they pass through Expo, and Apple or Google, with a nickname and the start of a comment. Where roadmaps are built by a language model, its provider gets the details of the book you start from, even one you added by hand, and nothing about you or your log. Book covers are fetched by our server, so their source never hears from your device. The app has no analytics. Data is encrypted on its way to our server, which uses your network address only to limit requests.',
    },
    {
      heading: 'On your device',
      text: 'The app stores your sign-in, your draft post and a copy of your log and roadmaps, so that it works offline. Signing out erases them.',
    },
    {
      heading: 'Deleting your data',
      text: 'Choose “Delete my data” in Settings. Your profile is hidden at once, and your account, log, reviews and photos are erased within 30 days. Posts, thoughts and comments stay as “deleted reader”, unless you choose to erase them too. Copies that others made of your published roadmaps stay theirs. If your account is suspended, the sign-in screen offers deletion once you enter your code.',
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
