import { dialled } from '@tracker/core/values/phones';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { ActionTile } from '@/components/ActionTile';
import { reportFailure } from '@/components/errors';
import { confirmCopied } from '@/components/offer-text';
import { openLink, showOnMap } from '@/services/other-apps';
import { layout } from '@/styles/theme';

import type { JobFieldProps } from './job-form';

interface JobContactProps extends JobFieldProps {
  onSendClosing(): void;
}

/** Call, Text, Map and Send closing, for as much as the form holds. */
export function JobContact({ form, onSendClosing }: JobContactProps): ReactNode {
  const [phone, address] = useWatch({ control: form.control, name: ['phone', 'address'] });
  const { number, extension } = dialled(phone);
  const link = (href: string): { href: string; onPress(): void } => ({
    href,
    onPress: () => reportFailure(openLink(href)),
  });
  const map = (): void => reportFailure(showOnMap(address).then(confirmCopied('Address')));
  return (
    <View style={layout.wrap}>
      {number !== '' && (
        <ActionTile
          label="Call"
          icon="call-outline"
          {...link(`tel:${number}${extension && `,${extension}`}`)}
        />
      )}
      {number !== '' && <ActionTile label="Text" icon="chatbubble-outline" {...link(`sms:${number}`)} />}
      {address.trim() !== '' && <ActionTile label="Map" icon="navigate-outline" onPress={map} />}
      <ActionTile label="Send closing" icon="share-outline" onPress={onSendClosing} />
    </View>
  );
}
