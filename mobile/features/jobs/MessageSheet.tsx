import type { MessageValues } from '@tracker/core/documents/messages/read-message';
import { JOB_FIELDS, ticketText, type Job } from '@tracker/core/records/job';
import { fieldText } from '@tracker/core/reports/field-text';
import { isSameTicket, jobsWithTicket } from '@tracker/core/reports/tickets';
import { lockedFields } from '@tracker/core/rules/pay-lock';
import { keysOf, omit } from '@tracker/core/values/objects';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { useMoney } from '@/components/money-context';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { ValueRows } from '@/components/ValueRows';
import { copiedText } from '@/services/clipboard';
import { useLedger } from '@/store/hooks';
import { layout } from '@/styles/theme';

import type { JobValues } from './job-form';
import { messageTexts, readPasted } from './job-message';
import { KnownJobNotice } from './KnownJob';

interface MessageSheetProps {
  /** Without one, the sheet starts from the clipboard. */
  pasted: string;
  /** The job whose editor is open, if it is a saved one. */
  job?: Job;
  onFill(texts: Partial<JobValues>): void;
  onUpdate(known: Job, texts: Partial<JobValues>): void;
  onClose(): void;
}

/** Shows what was understood of a message before it fills the form. */
export function MessageSheet({ pasted, job, onFill, onUpdate, onClose }: MessageSheetProps): ReactNode {
  const money = useMoney();
  const ledger = useLedger();
  const [text, setText] = useState(pasted);
  useEffect(() => {
    if (!pasted) void copiedText().then((copied) => setText((typed) => typed || copied));
  }, [pasted]);

  const reading = readPasted(text, money);
  const read = reading.ok ? reading.value : {};
  const { ticket = '', companyId } = read;
  const isThisJob = job !== undefined && isSameTicket(job.ticket, ticket);
  const isAnotherJob = Boolean(job?.ticket && ticket) && !isThisJob;
  const known = jobsWithTicket(ledger, isThisJob ? '' : ticket).filter(
    (one) => companyId === undefined || one.companyId === companyId,
  );
  const [only] = known.length === 1 ? known : [];
  // A saved job was done when it is closed, or keeps the day that it has.
  const values: MessageValues = (job ?? known[0]) ? omit(read, ['completedDate']) : read;
  const target = only ?? job;
  const isLocked = target && lockedFields(target).some((name) => name in read);
  const rows = keysOf(values).flatMap((name) => {
    const value = fieldText(JOB_FIELDS[name], values[name], ledger, money);
    return value ? { label: JOB_FIELDS[name].label, value } : [];
  });
  const texts = messageTexts(values, money);

  return (
    <Sheet
      title="Paste a message"
      holdsTyping={text !== ''}
      onClose={onClose}
      footer={
        <View style={layout.pair}>
          {only && (
            <Button label="Update that job" style={layout.grow} onPress={() => onUpdate(only, texts)} />
          )}
          <Button
            label="Fill in"
            kind={known.length > 0 ? 'outline' : 'solid'}
            disabled={rows.length === 0 || isAnotherJob}
            style={!only && layout.grow}
            onPress={() => onFill(texts)}
          />
        </View>
      }
    >
      <TextField
        label="Message"
        placeholder="Paste the office's text, or your closing text"
        multiline
        value={text}
        error={reading.ok ? undefined : reading.message}
        onChangeText={setText}
        after={
          text !== '' && (
            <Button label="Clear" icon="close" iconOnly kind="text" onPress={() => setText('')} />
          )
        }
      />
      {known.map((one) => (
        <KnownJobNotice key={one.id} job={one} onUpdate={only ? undefined : () => onUpdate(one, texts)} />
      ))}
      {isAnotherJob && known.length === 0 && (
        <Notice
          signal="waiting"
          message={`This is job ${ticketText(ticket)}, not the one that is open.`}
          detail="Paste it into a new job."
        />
      )}
      {isLocked && (
        <Notice
          signal="waiting"
          message="The job is paid, so its pay stays as it is."
          detail="Revert its payout to change that."
        />
      )}
      {rows.length === 1 && values.notes && (
        <Notice signal="brand" message="Nothing recognised. The text goes into the notes." />
      )}
      <ValueRows rows={rows} />
    </Sheet>
  );
}
