let uploadTask: (() => Promise<void>) | undefined;

function runUploadTask(): void {
  void uploadTask?.();
}

export function defineBackgroundUpload(sendQueues: () => Promise<void>): void {
  uploadTask = sendQueues;
}

/** A hidden tab's timers are throttled, but it is still told when the connection returns. */
export function setBackgroundUploadEnabled(isEnabled: boolean): void {
  if (isEnabled) addEventListener('online', runUploadTask);
  else removeEventListener('online', runUploadTask);
}
