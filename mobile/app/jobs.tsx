import type { JobFilter } from '@tracker/core/reports/job-search';
import { useCallback, useDeferredValue, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Band } from '@/components/Band';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { InputBox } from '@/components/InputBox';
import { Screen } from '@/components/Screen';
import { JobDrafts } from '@/features/jobs/JobDrafts';
import { FilterChips, FilterSheet } from '@/features/jobs/JobFilters';
import { JobList } from '@/features/jobs/JobList';
import { NEW, useStack, useTabRequest } from '@/features/routes';
import { useWhileFocused } from '@/store/hooks';
import { layout } from '@/styles/theme';

export function JobsScreen(): ReactNode {
  const navigation = useStack();
  const hasJobs = useWhileFocused((state) => state.ledger.jobs.size > 0);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<JobFilter>({});
  const jobTypes = useWhileFocused((state) => state.ledger.jobTypes);
  // A deleted type would go on filtering under the name "Untyped", and match nothing.
  if (filter.jobTypeId && !jobTypes.has(filter.jobTypeId)) setFilter({ ...filter, jobTypeId: undefined });
  const [isFiltering, setIsFiltering] = useState(false);
  const show = useCallback((wanted: JobFilter = {}) => {
    setQuery('');
    setFilter(wanted);
  }, []);
  useTabRequest<'jobs'>((request) => show(request.show === 'completed' ? { status: 'completed' } : {}));

  return (
    <Screen
      isTab
      title="Jobs"
      actions={
        <Button
          label="Add job"
          icon="add"
          small
          onPress={() => navigation.navigate('jobEditor', { id: NEW })}
        />
      }
    >
      {hasJobs && (
        <Band>
          <View style={layout.row}>
            <View style={layout.grow}>
              <InputBox
                label="Search"
                placeholder="Search"
                value={query}
                onChangeText={setQuery}
                autoCorrect={false}
                autoCapitalize="none"
                enterKeyHint="search"
                before={<Icon name="search" size={18} tone="quiet" />}
                after={
                  query !== '' && (
                    <Button label="Clear" icon="close" iconOnly kind="text" onPress={() => setQuery('')} />
                  )
                }
              />
            </View>
            <Button
              label="Filters"
              icon="options-outline"
              iconOnly
              kind="outline"
              onPress={() => setIsFiltering(true)}
            />
          </View>
          <FilterChips filter={filter} onChange={setFilter} />
        </Band>
      )}
      <JobDrafts />
      {/* The letter shows first; the list follows without holding up the next one. */}
      <JobList query={useDeferredValue(query)} filter={filter} onShowAll={show} />
      {isFiltering && (
        <FilterSheet filter={filter} onChange={setFilter} onClose={() => setIsFiltering(false)} />
      )}
    </Screen>
  );
}
