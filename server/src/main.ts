import { unavailableBillingGateway } from './adapters/billingGateway.js';
import { systemClock } from './adapters/clock.js';
import { createSmtpMailer, smtpConfigSchema } from './adapters/mailer.js';
import { createSocketNotifier } from './adapters/notifier.js';
import { sharpPictureRenderer } from './adapters/pictureRenderer.js';
import { createApp } from './app.js';
import { parseConfig, parseEnvironment } from './config.js';
import { getFoodIndex } from './db/foodCatalog.js';
import { getFiberTable } from './db/nutritionData.js';
import { createLogger } from './logger.js';
import { runCommand } from './runCommand.js';
import { createSorrelServer, stopOnSignal } from './server.js';
import { refreshInsightsJob } from './services/insights/storedReports.js';
import { enqueueJob } from './services/jobQueue.js';
import { enqueueAllRecipePictures } from './services/nutrition/recipePictures.js';
import { backfillCheckpointsJob } from './services/training/checkpointBackfill.js';

await runCommand(async () => {
  const config = parseConfig(process.env);
  const mailer = createSmtpMailer(parseEnvironment(smtpConfigSchema, process.env));
  const logger = createLogger(config.LOG_LEVEL);
  const server = await createSorrelServer(config, logger, ({ socketHub }) => ({
    billingGateway: unavailableBillingGateway,
    clock: systemClock,
    mailer,
    notifier: createSocketNotifier(socketHub),
    pictureRenderer: sharpPictureRenderer,
  }));
  await enqueueAllRecipePictures(server.context);
  // These fill the caches that an upgrade can leave empty.
  for (const job of [backfillCheckpointsJob, refreshInsightsJob])
    await enqueueJob(server.context, job, undefined, { jobKey: job.name });
  server.startWorkers();
  const port = await server.listen(createApp(server.context));
  stopOnSignal(server);
  logger.info({ port }, 'listening');
  // Built while requests are already served, so that neither the start nor the first search waits for them.
  await getFiberTable();
  await getFoodIndex();
});
