interface RecordedNotification {
  id: number;
  body: string;
}

/** The notifications recorded since the process started, by push token value. */
export class NotificationLog {
  private readonly notificationsByToken = new Map<string, RecordedNotification[]>();
  private nextId = 1;

  addNotification(token: string, body: string): void {
    const notifications = this.listNotifications(token);
    notifications.push({ id: this.nextId++, body });
    this.notificationsByToken.set(token, notifications);
  }

  /** Oldest first. */
  listNotifications(token: string): RecordedNotification[] {
    return this.notificationsByToken.get(token) ?? [];
  }
}
