// These need the FlashList patch, which an install with --ignore-scripts leaves out.
import { addJob } from '@tracker/core/testing/commands';

import { launchSignedIn } from '@/testing/phone/steps';

const JOBS = [1, 2, 3, 4, 5, 6].map((number) => addJob(number));
const cellsOf = (app) => app.nativeViews('View').filter(({ props }) => props.onLayout && 'index' in props);

test("a row's size may be reported after a search has taken the row away", async () => {
  const { app } = await launchSignedIn(JOBS);
  await app.tap('Jobs');
  const { onLayout } = cellsOf(app).find(({ props }) => props.index === JOBS.length).props;
  await app.send(app.control(/^Search/), 'changeText', 'Client 2');
  await app.after(() => onLayout({ nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 90 } } }));
  expect(app.count(/^Client \d, /)).toBe(1);
});

test('a list survives a render with more rows that React drops for a newer keystroke', async () => {
  const { app } = await launchSignedIn();
  const { createElement, startTransition, Suspense, use } = jest.requireActual('react');
  const { Text } = jest.requireActual('react-native');
  const { List } = jest.requireActual('@/components/List');
  const rowsOf = (length) => () =>
    Array.from({ length }, (_, index) => ({ key: `Row ${index}`, type: 'row' }));
  const [few, many] = [rowsOf(2), rowsOf(8)];
  const never = new Promise(() => undefined);
  const Unfinished = () => use(never);
  const listOf = (rowsUpTo) =>
    createElement(
      Suspense,
      null,
      createElement(List, { rowsUpTo, renderRow: ({ key }) => createElement(Text, null, key) }),
      rowsUpTo === many && createElement(Unfinished),
    );

  const screen = jest.requireActual('@testing-library/react-native/pure').render(listOf(few));
  await app.wait();
  await app.after(() => startTransition(() => screen.rerender(listOf(many))));
  await app.after(() => screen.rerender(listOf(few)));
  expect(screen.queryAllByText(/^Row /)).toHaveLength(2);
  screen.unmount();
});
