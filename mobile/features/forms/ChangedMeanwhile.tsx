import { fieldOf, type RecordType } from '@tracker/core/records/collections';
import { fieldText } from '@tracker/core/reports/field-text';
import type { Values } from '@tracker/core/values/objects';
import isEqual from 'fast-deep-equal';
import { useState, type ReactNode } from 'react';
import { useWatch, type Path } from 'react-hook-form';

import { useMoney } from '@/components/money-context';
import { Notice } from '@/components/Notice';
import { currentLedger } from '@/store/actions';

import { readText, textOf } from './record-texts';
import { setFields, typedFields, type Form, type FormValues } from './use-form';

interface ChangedMeanwhileProps<V extends FormValues> {
  form: Form<V>;
  of: RecordType;
  /** As it is saved now. */
  record: Values;
  /** A draft's typing that is left out of the form, because those fields were saved with other values since. */
  outdated?: FormValues;
  isBanner?: boolean;
}

const MOST_QUOTED = 60;

/** Short, because the notice shares the screen with the form. */
function quote(text: string): string {
  const characters = [...text];
  if (characters.length === 0) return 'empty';
  return `“${characters.length > MOST_QUOTED ? `${characters.slice(0, MOST_QUOTED).join('')}…` : text}”`;
}

/** Says when a field that the user typed in is saved with another value, so that neither is replaced unseen. */
export function ChangedMeanwhile<V extends FormValues>({
  form,
  of,
  record,
  outdated = {},
  isBanner,
}: ChangedMeanwhileProps<V>): ReactNode {
  const money = useMoney();
  const [seen, setSeen] = useState(record);
  const [names, setNames] = useState(Object.keys(outdated));
  if (record !== seen) {
    const changed = Object.keys(typedFields(form)).filter((name) => !isEqual(record[name], seen[name]));
    setSeen(record);
    setNames([...new Set([...names, ...changed])]);
  }
  const shown: string[] = useWatch({
    control: form.control,
    name: names as Path<V>[],
    disabled: names.length === 0,
  });

  return names.map((name, index) => {
    const field = fieldOf(of, name);
    const isSaved = (text: string): boolean =>
      isEqual(readText(field, text, money), { ok: true, value: record[name] });
    const showsSaved = isSaved(shown[index] ?? form.getValues(name as Path<V>));
    const typed = outdated[name];
    if (showsSaved && (typed === undefined || isSaved(typed))) return null;
    const take = (): void => {
      setFields(form, { [name]: showsSaved ? typed : textOf(field, record[name], money) } as Partial<V>);
      setNames(names.filter((other) => other !== name));
    };
    const quoted = (value: unknown): string => quote(fieldText(field, value, currentLedger(), money));
    const reading = readText(field, typed ?? '', money);
    return (
      <Notice
        key={name}
        signal="waiting"
        isBanner={isBanner}
        message={`${field.label} was saved as ${quoted(record[name])} meanwhile.`}
        detail={
          showsSaved
            ? `You had typed ${reading.ok ? quoted(reading.value) : typed}.`
            : 'Saving replaces it with yours.'
        }
        action={{ label: showsSaved ? 'Use mine' : 'Use that', onPress: take }}
      />
    );
  });
}
