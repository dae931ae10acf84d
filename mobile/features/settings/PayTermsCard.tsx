import { companyName } from '@tracker/core/records/company';
import { companiesByName } from '@tracker/core/reports/by-name';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { LinkRow } from '@/components/LinkRow';
import { useMoney } from '@/components/money-context';
import { useLedger } from '@/store/hooks';

import { termsSummary } from '../pay-terms/terms-summary';
import { NEW, useStack } from '../routes';

export function PayTermsCard(): ReactNode {
  const navigation = useStack();
  const money = useMoney();
  const ledger = useLedger();
  const companies = companiesByName(ledger.companies);
  return (
    <Card title="How I'm paid" description="Tax, card fees, cash, parts and payday.">
      <LinkRow
        title={companies.length > 0 ? companyName(ledger, null) : 'My pay terms'}
        detail={termsSummary(ledger.profile, money)}
        onPress={() => navigation.navigate('payTerms')}
      />
      {companies.map((company) => (
        <LinkRow
          key={company.id}
          title={company.name}
          detail={company.archived ? 'Archived' : termsSummary(company, money)}
          onPress={() => navigation.navigate('companyEditor', { id: company.id })}
        />
      ))}
      <Button
        label="Add another company"
        icon="add"
        kind="outline"
        onPress={() => navigation.navigate('companyEditor', { id: NEW })}
      />
    </Card>
  );
}
