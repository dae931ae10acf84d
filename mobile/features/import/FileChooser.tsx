import { readFile, readText, requireFileSize, type Sheet } from '@tracker/core/imports/sheets';
import { findTables, type Table } from '@tracker/core/imports/tables';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { messageOf, reportFailure } from '@/components/errors';
import { Notice } from '@/components/Notice';
import { TextField } from '@/components/TextField';
import { chooseFile } from '@/services/choose-file';
import { afterPaint } from '@/services/idle';

export interface OpenFile {
  name: string;
  tables: Table[];
  /** The one in use. */
  table: Table;
}

interface FileChooserProps {
  title: string;
  description: string;
  onOpen(file: OpenFile): void;
}

export function FileChooser({ onOpen, ...card }: FileChooserProps): ReactNode {
  const [pasted, setPasted] = useState('');
  const [isReading, setIsReading] = useState(false);
  const [failure, setFailure] = useState<string>();

  async function open(name: string, read: () => Promise<Sheet[]> | Sheet[]): Promise<void> {
    setFailure(undefined);
    setIsReading(true);
    await afterPaint();
    try {
      const tables = findTables(await read());
      onOpen({ name, tables, table: tables[0] as Table });
    } catch (error) {
      setFailure(messageOf(error));
    }
    setIsReading(false);
  }

  async function choose(): Promise<void> {
    const file = await chooseFile();
    if (file) await open(file.name, () => file.read(requireFileSize).then(readFile));
  }

  return (
    <Card {...card}>
      <Button
        label="Choose file"
        icon="folder-open-outline"
        busy={isReading}
        onPress={() => reportFailure(choose())}
      />
      <Notice signal="bad" message={failure} />
      <TextField
        label="Or paste rows"
        hint="Copy them from a spreadsheet, with their headings."
        multiline
        autoCorrect={false}
        numberOfLines={5}
        value={pasted}
        onChangeText={setPasted}
      />
      {pasted !== '' && (
        <Button
          label="Read rows"
          kind="outline"
          busy={isReading}
          onPress={() => void open('Pasted rows', () => readText(pasted))}
        />
      )}
    </Card>
  );
}
