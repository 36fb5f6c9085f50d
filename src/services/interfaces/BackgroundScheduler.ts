/** Periodic work that the operating system runs while the app is closed. */
export interface BackgroundScheduler {
  /** Called once, from the entry file. A rejection of `task` is reported to the system as a failed run. */
  registerTask: (task: () => Promise<void>) => void;
}
