import type { CompanyId } from '@tracker/core/records/company';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';

import { useStack } from '../routes';

export function CompareLink({ companyId }: { companyId: CompanyId }): ReactNode {
  const navigation = useStack();
  return (
    <Button
      label="Compare with the office's list"
      icon="git-compare-outline"
      kind="text"
      iconOnly
      style={styles.snug}
      onPress={() => navigation.navigate('compare', companyId ? { companyId } : undefined)}
    />
  );
}

// Leaves the title its room on a narrow phone.
const styles = StyleSheet.create({ snug: { marginHorizontal: -8 } });
