/* eslint-disable @typescript-eslint/no-require-imports -- these have to be the copies that the app loaded */
import type * as TestingLibrary from '@testing-library/react-native';
import type { ComponentType } from 'react';
import type * as Gestures from 'react-native-gesture-handler/jest-utils';

import { IS_ANDROID, type Handset } from './handset';

type Element = TestingLibrary.RenderResult['root'];
type Words = string | RegExp;

// Longer than the guard against double taps, and than the pauses before a sync and a replan.
const PAUSE_MS = 700;

interface NativeView {
  type: string;
  children: (NativeView | string)[] | null;
}

/** As React Native's renderer does, and the test renderer doesn't. */
function refuseLooseText(views: NativeView['children']): void {
  for (const view of views ?? []) {
    if (typeof view === 'string') throw new Error(`"${view}" is rendered outside a Text`);
    if (view.type !== 'Text') refuseLooseText(view.children);
  }
}

/** What a user can do to the app. Every action lets the work that it starts finish. */
export class RunningApp {
  readonly handset: Handset;
  readonly screen: TestingLibrary.RenderResult;
  private readonly library: typeof TestingLibrary = require('@testing-library/react-native/pure');

  constructor(handset: Handset, Root: ComponentType) {
    Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: true });
    this.handset = handset;
    this.screen = this.library.render(require('react').createElement(Root));
  }

  unmount(): void {
    this.screen.unmount();
  }

  /** Runs something that the system does, then lets time pass. */
  async after(event: () => unknown, ms: number = PAUSE_MS): Promise<void> {
    await this.library.act(async () => void event());
    await this.library.act(() => jest.advanceTimersByTimeAsync(ms));
    refuseLooseText([this.screen.toJSON() ?? []].flat());
  }

  wait(ms?: number): Promise<void> {
    return this.after(() => undefined, ms);
  }

  /** How many things in sight have this text or this spoken name. */
  count(words: Words): number {
    return Math.max(this.screen.queryAllByText(words).length, this.screen.queryAllByLabelText(words).length);
  }

  shows(words: Words): boolean {
    return this.count(words) > 0;
  }

  /** Of several with one name, the last is the one on top. */
  control(name: Words): Element {
    return this.screen.getAllByLabelText(name).at(-1) as Element;
  }

  nativeViews(type: string): Element[] {
    return this.screen.UNSAFE_root.findAll((view: Element) => view.type === type);
  }

  send(view: Element, event: string, ...data: unknown[]): Promise<void> {
    return this.after(() => this.library.fireEvent(view, event, ...data));
  }

  async tap(...names: Words[]): Promise<void> {
    for (const name of names) await this.send(this.control(name), 'press');
  }

  /** Both halves land before the screen has changed. */
  doubleTap(name: Words): Promise<void> {
    const control = this.control(name);
    return this.after(() => [control, control].forEach((view) => this.library.fireEvent.press(view)));
  }

  async fill(fields: Record<string, string>): Promise<void> {
    for (const [label, text] of Object.entries(fields))
      this.library.fireEvent.changeText(this.control(label), text);
    await this.wait();
  }

  /** A native switch takes its name from `accessibilityLabel` alone. */
  switchNamed(name: string): Element {
    const found = this.screen.getAllByLabelText(name).find((view) => view.props.accessibilityLabel === name);
    if (!found) throw new Error(`No switch is named ${name} for a screen reader`);
    return found;
  }

  isOn(name: string): boolean {
    const { on, value } = this.switchNamed(name).props;
    return on ?? value;
  }

  toggle(name: string): Promise<void> {
    return this.send(this.switchNamed(name), 'change', { nativeEvent: { value: !this.isOn(name) } });
  }

  /** Picks from Android's dialog, or from the wheel in its sheet on iOS. */
  async choose(field: string, choice: string): Promise<void> {
    if (!IS_ANDROID) await this.tap(field);
    const picker = this.control(IS_ANDROID ? new RegExp(`^${field}, `) : field);
    const items = picker.props.items as { label: string; value: string }[];
    const position = items.findIndex(({ label }) => label === choice);
    if (position < 0) throw new Error(`${field} doesn't offer ${choice}`);
    if (IS_ANDROID) return this.send(picker, 'select', { nativeEvent: { position } });
    await this.send(picker, 'change', {
      nativeEvent: { newIndex: position, newValue: items[position]?.value },
    });
    await this.tap('Done');
  }

  /** Picks from Android's dialog, or from the calendar or clock in its sheet on iOS. Null chooses nothing. */
  async pickDate(field: string, date: Date | null): Promise<{ first: Date; latest?: Date }> {
    await this.tap(field);
    const dialog = this.handset.dateDialog;
    const [calendar] = this.nativeViews('RNDateTimePicker');
    const {
      value,
      date: shown,
      maximumDate,
    } = (IS_ANDROID ? dialog?.options : calendar?.props) as Element['props'];
    if (IS_ANDROID) await this.after(() => dialog?.answer(date));
    else {
      if (date)
        await this.send(calendar as Element, 'change', { nativeEvent: { timestamp: date.getTime() } });
      await this.tap('Done');
    }
    return { first: new Date(value ?? shown), latest: maximumDate ? new Date(maximumDate) : undefined };
  }

  /** Drags the first row of the list sideways; a negative distance is to the left. */
  swipe(distance: number): Promise<void> {
    const { GestureDetector, State } = require('react-native-gesture-handler');
    const { fireGestureHandler } = require('react-native-gesture-handler/jest-utils') as typeof Gestures;
    const [row] = this.screen.UNSAFE_getAllByType(GestureDetector);
    return this.after(() =>
      fireGestureHandler(row?.props.gesture, [
        { state: State.BEGAN, translationX: 0 },
        { state: State.ACTIVE, translationX: distance / 2 },
        { translationX: distance },
        { state: State.END, translationX: distance },
      ]),
    );
  }

  pullToRefresh(): Promise<void> {
    const [scroller] = this.nativeViews('RCTScrollView').filter(
      (view) => view.props.refreshControl && !this.library.isHiddenFromAccessibility(view),
    );
    return this.after(() => scroller?.props.refreshControl.props.onRefresh());
  }

  /** Android's back button, or the swipe from the edge on iOS. */
  goBack(): Promise<void> {
    if (IS_ANDROID) {
      const modal = this.nativeViews('Modal').at(-1);
      if (modal) return this.send(modal, 'requestClose');
      return this.after(() => require('react-native').DeviceEventEmitter.emit('hardwareBackPress'));
    }
    const { props } = this.nativeViews('RNSScreen').at(-1) as Element;
    const report = props.preventNativeDismiss ? props.onNativeDismissCancelled : props.onDismissed;
    return this.after(() => report({ nativeEvent: { dismissCount: 1 } }));
  }

  comeToForeground(): Promise<void> {
    return this.after(() => this.handset.events.emit('change', 'active'));
  }

  openLink(url: string): Promise<void> {
    return this.after(() => this.handset.events.emit('url', { url }));
  }

  setOnline(isOnline: boolean): Promise<void> {
    this.handset.api.failure = isOnline ? null : 'network';
    const state = { type: isOnline ? 'WIFI' : 'NONE', isConnected: isOnline, isInternetReachable: isOnline };
    return this.after(() => this.handset.events.emit('network', state));
  }
}
