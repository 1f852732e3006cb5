import { getCatalogueRevision } from '@reading-habit/server/catalogue/store';
import type { RecommenderContext } from '@reading-habit/server/recommender';
import { trainCoFinishingModel } from './coFinishing';
import { trainCatalogueModel } from './model';
import type { Models } from './ranking';

export interface RefreshIntervals {
  catalogueCheckMs: number;
  coFinishingMs: number;
}

/** Runs `task` until shutdown, with `intervalMs` between the end of one run and the next. */
function repeatTask(
  { backgroundTasks }: RecommenderContext,
  intervalMs: number,
  task: () => Promise<void>,
): void {
  const { shutdownSignal } = backgroundTasks;
  const timer = setTimeout(() => {
    backgroundTasks.start('refreshRecommender', () =>
      task().finally(() => {
        if (!shutdownSignal.aborted) timer.refresh();
      }),
    );
  }, intervalMs);
  shutdownSignal.addEventListener('abort', () => clearTimeout(timer));
}

/**
 * Trains the models and keeps them current. The returned function gives the latest complete pair,
 * so requests never wait for a refresh.
 */
export async function startModelStore(
  context: RecommenderContext,
  intervals: RefreshIntervals,
): Promise<() => Models> {
  const { db } = context;
  let trainedRevision = await getCatalogueRevision(db);
  let previousRevision = trainedRevision;
  let trainedAt = 0;

  async function completeModels(catalogue: Models['catalogue']): Promise<Models> {
    const coFinishing = await trainCoFinishingModel(db, catalogue.ranksById);
    trainedAt = performance.now();
    return { catalogue, coFinishing };
  }
  let models = await completeModels(await trainCatalogueModel(db));

  repeatTask(context, intervals.catalogueCheckMs, async () => {
    const revision = await getCatalogueRevision(db);
    // Waiting for two equal checks avoids retraining all through a long catalogue load.
    const isStable = revision === previousRevision;
    previousRevision = revision;
    if (isStable && revision !== trainedRevision) {
      models = await completeModels(await trainCatalogueModel(db));
      trainedRevision = revision;
    } else if (performance.now() - trainedAt >= intervals.coFinishingMs) {
      models = await completeModels(models.catalogue);
    }
  });
  return () => models;
}
