import { PROFILE_FIELDS, type Profile } from '@tracker/core/records/profile';
import { useEffect, useState, type ReactNode } from 'react';
import { Linking } from 'react-native';

import { Card } from '@/components/Card';
import { reportFailure } from '@/components/errors';
import { Notice } from '@/components/Notice';
import { SwitchRow } from '@/components/SwitchRow';
import { onForeground } from '@/services/foreground';
import { notifier } from '@/services/notifier';
import { updateRecord } from '@/store/record-actions';
import { replanReminders } from '@/store/reminders';

const REMINDERS = ['notifyDailyLog', 'notifyPendingPayouts'] as const;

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

  async function toggle(name: (typeof REMINDERS)[number], isOn: boolean): Promise<void> {
    if (isOn) {
      const isGranted = await notifier.askPermission();
      setIsAllowed(isGranted);
      setWasDenied(!isGranted);
      if (!isGranted) return;
    }
    await updateRecord('profile', profile, { [name]: isOn });
    await replanReminders();
  }

  return (
    <Card title="Reminders" description="Only when a day has no entry, or commission is owed.">
      {REMINDERS.map((name) => (
        <SwitchRow
          key={name}
          label={PROFILE_FIELDS[name].label}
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
