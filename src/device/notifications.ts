/** `hour` and `minute` are in the device's time zone. */
export interface DailyNotification {
  identifier: string;
  title: string;
  body: string;
  hour: number;
  minute: number;
}

/** Local notifications only: nothing here registers for push. */
export interface Notifications {
  hasPermission(): Promise<boolean>;
  /** Prompts only when permission is missing and the system still allows a prompt. */
  requestPermission(): Promise<boolean>;
  /** Replaces a schedule with the same identifier. */
  scheduleDaily(notification: DailyNotification): Promise<void>;
  cancel(identifier: string): Promise<void>;
  /** Also reports, once, the tap that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(onTap: (identifier: string) => void): () => void;
}
