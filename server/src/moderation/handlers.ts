import { createNotFoundError } from '@reading-habit/core/errors';
import type { moderationEndpoints } from '@reading-habit/core/moderation/contract';
import type { Handlers } from '../http/handler';
import { getPhotoFileName } from '../photos/fileNames';
import { listDecisions } from './decisionLog';
import { decideItem } from './decisions';
import { isReportedPhoto, listQueueItems } from './queue';
import { createReport } from './reports';
import { liftSuspension, listSuspendedReaders, suspendReader } from './suspensions';

export const moderationHandlers: Handlers<typeof moderationEndpoints> = {
  createReport: (context, { input, viewer }) =>
    context.transaction((tx) => createReport(tx, viewer.id, input)),

  listReportedItems: (context, { input }) => listQueueItems(context.db, input),

  async getReportedPhoto({ db, photoStore }, { input: { photoId } }) {
    const isReported = await isReportedPhoto(db, photoId);
    const body = isReported && (await photoStore.readFile(getPhotoFileName(photoId, 'full')));
    if (!body) throw createNotFoundError('reported photo', photoId);
    return { body };
  },

  decideReportedItem: (context, { input, viewer }) =>
    context.transaction((tx) => decideItem(tx, viewer.id, input)),

  listDecisions: (context, { input }) => listDecisions(context.db, input),

  listSuspendedReaders: (context, { input }) => listSuspendedReaders(context.db, input),

  suspendReader: (context, { input, viewer }) =>
    context.transaction((tx) => suspendReader(tx, viewer.id, input)),

  liftSuspension: (context, { input, viewer }) =>
    context.transaction((tx) => liftSuspension(tx, viewer.id, input.userId)),
};
