export interface DailyNotification {
  identifier: string;
  title: string;
  body: string;
  hour: number;
  minute: number;
}

export interface Notifications {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /** Replaces a schedule with the same identifier. */
  scheduleDaily(notification: DailyNotification): Promise<void>;
  cancel(identifier: string): Promise<void>;
  /** Also reports, once, the tap that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(onTap: (identifier: string) => void): () => void;
}
