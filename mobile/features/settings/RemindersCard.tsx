import type { Profile } from '@tracker/core/records';
import { useEffect, useState, type ReactNode } from 'react';
import { Linking } from 'react-native';

import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { SwitchRow } from '@/components/SwitchRow';
import { reportFailure } from '@/components/Toast';
import { onForeground } from '@/services/foreground';
import { notifier } from '@/services/notifier';
import { replanReminders } from '@/store/reminders';
import { saveProfile } from '@/store/save';

const REMINDERS = [
  ['notifyDailyLog', 'Log the day, at 18:00'],
  ['notifyPendingPayouts', 'Pending payouts, on Mondays'],
] as const;

export function RemindersCard({ profile }: { profile: Profile }): ReactNode {
  // The wish is the account's, but the permission is each phone's own.
  const [isAllowed, setIsAllowed] = useState(false);
  // Android reports "never asked" as denied, so only a refusal just now counts as one.
  const [wasDenied, setWasDenied] = useState(false);
  useEffect(() => {
    const check = (): void => reportFailure(notifier.isAllowed().then(setIsAllowed));
    check();
    return onForeground(check);
  }, []);

  async function toggle(name: (typeof REMINDERS)[number][0], isOn: boolean): Promise<void> {
    if (isOn) {
      const isGranted = await notifier.askPermission();
      setIsAllowed(isGranted);
      setWasDenied(!isGranted);
      if (!isGranted) return;
    }
    await saveProfile({ [name]: isOn });
    await replanReminders();
  }

  return (
    <Card title="Reminders" description="Only when a day has no entry, or commission is owed.">
      {REMINDERS.map(([name, label]) => (
        <SwitchRow
          key={name}
          label={label}
          isOn={isAllowed && profile[name]}
          disabled={!notifier.isAvailable}
          onChange={(isOn) => reportFailure(toggle(name, isOn))}
        />
      ))}
      {!notifier.isAvailable && <Notice signal="brand" message="Reminders need the installed phone app." />}
      {wasDenied && !isAllowed && (
        <Notice
          signal="waiting"
          message="Enable notifications in system settings"
          action={{ label: 'Open', onPress: () => reportFailure(Linking.openSettings()) }}
        />
      )}
    </Card>
  );
}
