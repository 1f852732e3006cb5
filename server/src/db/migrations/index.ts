import type { Migration } from 'kysely';
import * as accounts from './001-accounts';
import * as jobs from './002-jobs';
import * as rewards from './003-rewards';
import * as books from './004-books';
import * as photos from './005-photos';
import * as log from './006-log';
import * as reviews from './007-reviews';
import * as roadmaps from './008-roadmaps';
import * as challenges from './009-challenges';
import * as reminders from './010-reminders';
import * as follows from './011-follows';
import * as posts from './012-posts';
import * as moderation from './013-moderation';
import * as curations from './014-curations';
import * as notifications from './015-notifications';
import * as covers from './016-covers';
import * as imports from './017-imports';
import * as thoughts from './018-thoughts';
import * as companions from './019-companions';
import * as importStaging from './020-importStaging';
import * as importMatches from './021-importMatches';

/** Applied in key order. A released migration never changes; add a new one instead. */
export const migrations: Record<string, Migration> = {
  '001-accounts': accounts,
  '002-jobs': jobs,
  '003-rewards': rewards,
  '004-books': books,
  '005-photos': photos,
  '006-log': log,
  '007-reviews': reviews,
  '008-roadmaps': roadmaps,
  '009-challenges': challenges,
  '010-reminders': reminders,
  '011-follows': follows,
  '012-posts': posts,
  '013-moderation': moderation,
  '014-curations': curations,
  '015-notifications': notifications,
  '016-covers': covers,
  '017-imports': imports,
  '018-thoughts': thoughts,
  '019-companions': companions,
  '020-importStaging': importStaging,
  '021-importMatches': importMatches,
};
