import { FlashList } from '@shopify/flash-list';
import { validateCommand } from '@tracker/core/rules/validation';
import { useForm } from 'react-hook-form';
import { GestureDetector } from 'react-native-gesture-handler';

import { List } from '@/components/List';
import { SwipeRow } from '@/components/SwipeRow';
import { FormText } from '@/features/forms/fields';
import { typeChoices } from '@/features/jobs/job-type-choices';
import { JobForm } from '@/features/jobs/JobForm';
import { JobList } from '@/features/jobs/JobList';

/** A module runs when it is first touched. Touching the large ones at idle spares the first tap. */
export function* warmUp(): Generator<unknown> {
  yield useForm;
  yield validateCommand({ type: 'job.create', id: '', body: { client: 'Warm-up', total: 1 } });
  yield [JobForm, FormText, typeChoices];
  yield FlashList;
  yield GestureDetector;
  yield [JobList, List, SwipeRow];
}
