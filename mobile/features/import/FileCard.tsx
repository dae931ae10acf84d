import { ALL_COLUMNS, COLUMNS, type ColumnName } from '@tracker/core/imports/headings';
import { isOwnExport } from '@tracker/core/imports/own-export';
import { sheetsBeside } from '@tracker/core/imports/tables';
import { keysOf, omit } from '@tracker/core/values/objects';
import { counted } from '@tracker/core/values/text';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ChoiceField, type Choices } from '@/components/ChoiceField';
import { Notice } from '@/components/Notice';
import { AppText } from '@/components/AppText';

import { DoubtFields } from './DoubtFields';
import type { OpenFile } from './FileChooser';
import type { Reading } from './use-reading';

export interface FileProps {
  file: OpenFile;
  onFile(file: OpenFile | undefined): void;
}

interface FileCardProps extends FileProps {
  reading: Reading;
  /** One column of each group has to be chosen. */
  needs: ColumnName[][];
  children?: ReactNode;
}

function ColumnFields({ kind, source: { table, layout }, setColumns }: Reading): ReactNode {
  const { columns } = layout;
  const choices: Choices = table.headings.map((heading, index) => {
    const sample = table.rows.slice(0, 20).find(({ cells }) => cells[index])?.cells[index] ?? 'empty';
    return [String(index), `${heading || `Column ${index + 1}`} (${String(sample).slice(0, 24)})`];
  });
  function assign(name: ColumnName, value: string): void {
    const others = omit(columns, [
      name,
      ...keysOf(columns).filter((other) => String(columns[other]) === value),
    ]);
    setColumns(value === '' ? others : { ...others, [name]: Number(value) });
  }
  return (Object.keys(COLUMNS[kind]) as ColumnName[]).map((name) => (
    <ChoiceField
      key={name}
      label={ALL_COLUMNS[name].label}
      choices={[['', 'None'], ...choices]}
      value={String(columns[name] ?? '')}
      onChange={(value) => assign(name, value)}
    />
  ));
}

/** The open file, and every choice about how it is read. */
export function FileCard({ file, onFile, reading, needs, children }: FileCardProps): ReactNode {
  const { table, tables } = file;
  const { columns } = reading.source.layout;
  const [lacking] = needs.find((names) => names.every((name) => columns[name] === undefined)) ?? [];
  const [showsColumns, setShowsColumns] = useState(lacking !== undefined);
  const unread = sheetsBeside(table, tables).join(', ');
  const used = Object.values(columns);
  const unused = table.headings.filter((heading, index) => heading && !used.includes(index));
  return (
    <Card
      title={file.name}
      description={counted(table.rows.length, 'row')}
      action={
        <Button
          label="Use another file"
          icon="close"
          iconOnly
          kind="text"
          onPress={() => onFile(undefined)}
        />
      }
    >
      {tables.length > 1 && (
        <ChoiceField
          label="Sheet"
          choices={tables.map(({ name }) => [name, name])}
          value={table.name}
          onChange={(name) => onFile({ ...file, table: tables.find((one) => one.name === name) ?? table })}
        />
      )}
      <Notice signal="waiting" message={unread ? `Sheets not read: ${unread}. Choose each in turn.` : null} />
      {children}
      <Notice
        signal="waiting"
        message={lacking && `Choose the column for “${ALL_COLUMNS[lacking].label}”.`}
      />
      <DoubtFields {...reading} />
      {unused.length > 0 && !isOwnExport(table) && (
        <AppText variant="caption" tone="quiet">{`Columns not used: ${unused.join(', ')}`}</AppText>
      )}
      <Button
        label={showsColumns ? 'Hide columns' : 'Change columns'}
        kind="outline"
        small
        onPress={() => setShowsColumns(!showsColumns)}
      />
      {showsColumns && <ColumnFields {...reading} />}
    </Card>
  );
}
