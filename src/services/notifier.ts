/** The daily reminder, a local notification. */
export interface Notifier {
  hasPermission(): Promise<boolean>;
  /** Shows the system's prompt if it still may, and returns whether notifications are allowed. */
  requestPermission(): Promise<boolean>;
  /** Replaces the reminder with one at `time`, "HH:mm" on the phone's clock. */
  scheduleDaily(time: string): Promise<void>;
  cancel(): Promise<void>;
  /** Calls `listener` when the reminder is pressed, until the returned function is called. */
  subscribeToPress(listener: () => void): () => void;
}
