import PQueue from 'p-queue';
import {downloadMediaFile} from './mediaFiles';

const DEFAULT_CONCURRENCY = 4;

// Exceeds a category's file count, so one category missing from the host does not stop the rest.
const MAX_CONSECUTIVE_FAILURES = 100;

/**
 * The app's one download queue, with at most one job per media key. A job's
 * result is 'ready', 'failed', 'diskFull' or 'cancelled'.
 */
export const createDownloadQueue = ({
  files,
  mediaBaseUrl,
  getIsOnline,
  concurrency = DEFAULT_CONCURRENCY,
}) => {
  const queue = new PQueue({concurrency});
  const jobsByKey = new Map();
  let successCount = 0;
  let consecutiveFailureCount = 0;

  const isPending = job => jobsByKey.get(job.mediaKey) === job;

  const finishJob = (job, result) => {
    if (isPending(job)) {
      jobsByKey.delete(job.mediaKey);
      job.resolve(result);
    }
    if (jobsByKey.size === 0) {
      queue.clear();
    }
  };

  const failQueuedJobs = result => {
    consecutiveFailureCount = 0;
    [...jobsByKey.values()]
      .filter(job => !job.abortController)
      .forEach(job => finishJob(job, result));
  };

  const runJob = async job => {
    if (!isPending(job)) {
      return;
    }
    job.abortController = new AbortController();
    job.canRetry = false;
    const {mediaKey, abortController} = job;
    const initialSuccessCount = successCount;
    const status = await downloadMediaFile({
      files,
      mediaBaseUrl,
      mediaKey,
      abortController,
    });
    if (status !== 'ready' && job.canRetry) {
      return runJob(job);
    }
    const result = status === 'timeout' ? 'failed' : status;
    consecutiveFailureCount =
      status === 'ready' ? 0 : consecutiveFailureCount + 1;
    const isHostUnavailable =
      consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURES ||
      (status === 'timeout' && successCount === initialSuccessCount);
    if (status === 'ready') {
      successCount += 1;
    } else if (
      isPending(job) &&
      (status === 'diskFull' || isHostUnavailable || !getIsOnline())
    ) {
      // These causes are not specific to one file, so the other jobs would fail too.
      failQueuedJobs(result);
    }
    finishJob(job, result);
  };

  // A job that is scheduled again leaves a stale task, which does nothing.
  // PQueue's setPriority would instead scan the queue once per job.
  const scheduleJob = (job, priority) => {
    job.priority = priority;
    queue.add(() => job.abortController === null && runJob(job), {priority});
  };

  const addJob = (mediaKey, priority) => {
    const job = {
      mediaKey,
      abortController: null,
      canRetry: false,
    };
    job.result = new Promise(resolve => {
      job.resolve = resolve;
    });
    jobsByKey.set(mediaKey, job);
    scheduleJob(job, priority);
    return job;
  };

  /** Queues `mediaKey`, or raises the `priority` of its job. Resolves to the job's result. */
  const enqueueDownload = (mediaKey, priority) => {
    const job = jobsByKey.get(mediaKey) ?? addJob(mediaKey, priority);
    if (priority > job.priority) {
      scheduleJob(job, priority);
    }
    return job.result;
  };

  /** Cancels every job whose priority is at most `maxPriority`. */
  const cancelDownloads = (maxPriority = Infinity) => {
    for (const job of jobsByKey.values()) {
      if (job.priority <= maxPriority) {
        job.abortController?.abort();
        finishJob(job, 'cancelled');
      }
    }
  };

  /** Lets each transfer that is now running repeat once if it fails. */
  const allowRetry = () =>
    jobsByKey.forEach(job => {
      job.canRetry = job.abortController !== null;
    });

  return {
    enqueueDownload,
    allowRetry,
    cancelDownloads,
    waitUntilIdle: () => queue.onIdle(),
  };
};
