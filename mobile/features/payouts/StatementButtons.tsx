import type { Statement } from '@tracker/core/documents/statement';
import { statementPage } from '@tracker/core/documents/statement-page';
import { statementText } from '@tracker/core/documents/statement-text';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { useMoney } from '@/components/money-context';
import { offerPage } from '@/components/offer-page';
import { offerText } from '@/components/offer-text';

import { whenLoaded } from '../sync/when-loaded';

interface StatementProps {
  /** Called on a tap. */
  statement(): Statement;
}

export function StatementButton({ statement }: StatementProps): ReactNode {
  const money = useMoney();
  return (
    <Button
      label="Statement"
      icon="document-text-outline"
      kind="outline"
      small
      onPress={() => whenLoaded(() => offerPage(statementPage(statement(), money)))}
    />
  );
}

export function StatementTextButton({ statement }: StatementProps): ReactNode {
  const money = useMoney();
  return (
    <Button
      label="Share as text"
      icon="share-outline"
      kind="text"
      small
      onPress={() => whenLoaded(() => offerText('Statement', statementText(statement(), money)))}
    />
  );
}
