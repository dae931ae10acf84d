import type { Notification, TimestampTrigger } from '@notifee/react-native';

export interface Scheduled {
  notification: Notification;
  trigger: TimestampTrigger;
}

// Android's limit; iOS keeps 64.
const MOST_TRIGGERS = 50;
// Of Notifee's AlarmType, those above this are exact.
const INEXACT_WHILE_IDLE = 1;
const MOST_TIMED_JOBS = 20;
const STATUS = { notAsked: -1, denied: 0, granted: 1 };

function alarmTypeOf({ alarmManager }: TimestampTrigger): number | undefined {
  return typeof alarmManager === 'object' ? alarmManager.type : undefined;
}

/**
 * Stands in for Notifee's native module, so that the library's own JavaScript validates every call.
 * What a phone would drop in silence throws here.
 */
export class NotificationCenter {
  ANDROID_API_LEVEL = 35;
  permission: keyof typeof STATUS = 'notAsked';
  /** What the user says when the system asks. */
  answer: 'granted' | 'denied' = 'granted';
  readonly triggers = new Map<string, Scheduled>();

  private readonly channels = new Set<string>();
  private readonly isAndroid: boolean;

  constructor(isAndroid: boolean) {
    this.isAndroid = isAndroid;
  }

  /** The local times of the reminders whose ids start this way, such as "10-28 18:00". */
  timesOf(idPrefix: string): string[] {
    const twoDigits = (number: number): string => String(number).padStart(2, '0');
    return [...this.triggers]
      .filter(([id]) => id.startsWith(idPrefix))
      .map(([, { trigger }]) => new Date(trigger.timestamp))
      .sort((a, b) => a.getTime() - b.getTime())
      .map((at) => [at.getMonth() + 1, at.getDate(), at.getHours(), at.getMinutes()].map(twoDigits))
      .map(([month, day, hour, minute]) => `${month}-${day} ${hour}:${minute}`);
  }

  /** Android's WorkManager times only the jobs that it was given first, and lets an idle phone sleep. */
  deliveryOf(id: string): 'even while idle' | 'when awake' | 'once others have run' {
    const { trigger } = this.triggers.get(id) as Scheduled;
    if (!this.isAndroid || alarmTypeOf(trigger) === INEXACT_WHILE_IDLE) return 'even while idle';
    return [...this.triggers.keys()].indexOf(id) < MOST_TIMED_JOBS ? 'when awake' : 'once others have run';
  }

  addListener(): void {}

  removeListeners(): void {}

  async getNotificationSettings(): Promise<{ authorizationStatus: number }> {
    // Android reports "never asked" as denied.
    const status = this.isAndroid && this.permission === 'notAsked' ? 'denied' : this.permission;
    return { authorizationStatus: STATUS[status] };
  }

  async requestPermission(): Promise<{ authorizationStatus: number }> {
    if (this.permission === 'notAsked') this.permission = this.answer;
    return this.getNotificationSettings();
  }

  async createChannel({ id }: { id: string }): Promise<void> {
    this.channels.add(id);
  }

  async createTriggerNotification(notification: Notification, trigger: TimestampTrigger): Promise<void> {
    const { id = '', android } = notification;
    const faults = {
      'there is no permission': this.permission !== 'granted',
      'too many are scheduled': !this.triggers.has(id) && this.triggers.size >= MOST_TRIGGERS,
      'a repeat drifts when the clocks change': Number(trigger.repeatFrequency) >= 0,
      'exact alarms need a permission that the app blocks': Number(alarmTypeOf(trigger)) > INEXACT_WHILE_IDLE,
      'its channel is missing': this.isAndroid && !this.channels.has(android?.channelId ?? ''),
      'a tap would not open the app': this.isAndroid && !android?.pressAction?.launchActivity,
    };
    const [fault] = Object.entries(faults).find(([, applies]) => applies) ?? [];
    if (fault) throw new Error(`Can't schedule ${id}: ${fault}`);
    // One that is replaced goes to the back.
    this.triggers.delete(id);
    this.triggers.set(id, { notification, trigger });
  }

  async getTriggerNotificationIds(): Promise<string[]> {
    return [...this.triggers.keys()];
  }

  /** The iOS name. */
  async cancelTriggerNotificationsWithIds(ids: string[]): Promise<void> {
    for (const id of ids) this.triggers.delete(id);
  }

  /** The Android name. */
  cancelAllNotificationsWithIds(ids: string[]): Promise<void> {
    return this.cancelTriggerNotificationsWithIds(ids);
  }
}
