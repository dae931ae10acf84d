/* eslint-disable @typescript-eslint/no-require-imports -- each launch loads its own copy of every module */
import { createHash, randomFillSync } from 'node:crypto';

import type * as FileSystem from 'expo-file-system';
import type { FilePrintOptions } from 'expo-print';
import type { SharingOptions } from 'expo-sharing';
import type * as ReactNative from 'react-native';

import { asyncStorageCalls } from './async-storage';
import { IS_ANDROID, type DateDialog, type Handset } from './handset';

export const DEV_SERVER = '192.168.1.20:8081';

function listenTo(handset: Handset, event: string, listener: (value: never) => void): { remove(): void } {
  const typed = listener as (value: unknown) => void;
  handset.events.on(event, typed);
  return { remove: () => void handset.events.off(event, typed) };
}

/** The module's calls as promises, each of which the handset can be set to fail. */
function mockCalls(handset: Handset, name: string, calls: object, constants: object = {}): void {
  const wrapped = Object.entries(calls).map(([call, run]: [string, (...args: unknown[]) => unknown]) => [
    call,
    async (...args: unknown[]) => {
      if (handset.broken.has(call)) throw new Error(`${call} failed`);
      return run(...args);
    },
  ]);
  jest.doMock(name, () => ({ ...constants, ...Object.fromEntries(wrapped) }));
}

function mockStorage(handset: Handset): void {
  const { keychain } = handset;
  mockCalls(handset, '@react-native-async-storage/async-storage', asyncStorageCalls(handset));
  mockCalls(handset, 'expo-secure-store', {
    getItemAsync: (key: string) => keychain.get(key) ?? null,
    setItemAsync: (key: string, value: string) => void keychain.set(key, value),
    deleteItemAsync: (key: string) => void keychain.delete(key),
  });
}

/** Files go to expo-file-system's own in-memory stand-in. A "PDF" holds the HTML it was printed from. */
function mockDocuments(handset: Handset): void {
  const files = (): typeof FileSystem => require('expo-file-system');
  mockCalls(handset, 'expo-print', {
    printToFileAsync({ html = '', width = 612, height = 792 }: FilePrintOptions) {
      handset.paperSizes.push(`${width} × ${height}`);
      const { File, Paths } = files();
      const file = new File(Paths.cache, 'printed.pdf');
      file.write(html);
      return { uri: file.uri };
    },
  });
  mockCalls(handset, 'expo-document-picker', {
    getDocumentAsync() {
      if (!handset.pickedFile) return { canceled: true, assets: null };
      const { name, content } = handset.pickedFile;
      const copy = new (files().File)(files().Paths.cache, name);
      copy.write(Uint8Array.from(content));
      return { canceled: false, assets: [{ name, uri: copy.uri }] };
    },
  });
  mockCalls(handset, 'expo-sharing', {
    shareAsync(uri: string, options: SharingOptions) {
      const file = new (files().File)(uri);
      const name = decodeURIComponent(file.name);
      handset.shared.push({ ...options, name, content: Buffer.from(file.bytesSync()) });
    },
  });
}

function mockExpo(handset: Handset): void {
  const { isExpoGo } = handset;
  jest.doMock('expo-constants', () => ({
    __esModule: true,
    ExecutionEnvironment: { Bare: 'bare', Standalone: 'standalone', StoreClient: 'storeClient' },
    default: {
      executionEnvironment: isExpoGo ? 'storeClient' : 'bare',
      // Only Expo Go is told the dev server's address.
      expoConfig: { scheme: 'commissiontracker', ...(isExpoGo && { hostUri: DEV_SERVER }) },
      expoGoConfig: isExpoGo ? { developer: { tool: 'expo-cli' } } : null,
    },
  }));
  jest.doMock('expo-crypto', () => ({
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digestStringAsync: async (algorithm: string, text: string) =>
      createHash(algorithm).update(text).digest('hex'),
    getRandomValues: randomFillSync,
  }));
  jest.doMock('expo-localization', () => ({
    getLocales: () => [handset.locale],
    getCalendars: () => [{ timeZone: handset.timeZone }],
  }));
  jest.doMock('expo-network', () => ({
    addNetworkStateListener: (listener: () => void) => listenTo(handset, 'network', listener),
  }));
  mockCalls(
    handset,
    'expo-haptics',
    { notificationAsync: (type: string) => void handset.haptics.push(type) },
    { NotificationFeedbackType: { Success: 'success', Error: 'error' } },
  );
}

function mockViews(): void {
  require('react-native-gesture-handler/jestSetup');
  // Reanimated itself stays real; its worklets run on the one thread that Jest has.
  jest.doMock('react-native-worklets', () => require('react-native-worklets/src/mock'));
  jest.doMock(
    'react-native-safe-area-context',
    () => require('react-native-safe-area-context/jest/mock').default,
  );
  // Nothing has a size in Jest, and a list of rows without height never stops rendering more.
  const measuring = '@shopify/flash-list/dist/recyclerview/utils/measureLayout';
  const sized = (height: number) => (): object => ({ x: 0, y: 0, width: 390, height });
  jest.doMock(measuring, () => ({
    ...jest.requireActual<object>(measuring),
    measureParentSize: sized(700),
    measureFirstChildLayout: sized(700),
    measureItemLayout: sized(70),
  }));
}

function mockDialogs(handset: Handset): void {
  type Options = DateDialog['options'] & { dialogButtons: { neutral: { label?: string } } };
  const dialogs = '@react-native-community/datetimepicker/src/specs/NativeModule';
  for (const unused of ['MaterialDatePicker', 'MaterialTimePicker'])
    jest.doMock(dialogs + unused, () => ({}));
  for (const [name, action] of Object.entries({ DatePicker: 'dateSetAction', TimePicker: 'timeSetAction' })) {
    jest.doMock(dialogs + name, () => ({
      open: (options: Options) =>
        new Promise((resolve) => {
          handset.dateDialog = {
            options,
            answer: (date) =>
              resolve(date ? { action, timestamp: date.getTime() } : { action: 'dismissedAction' }),
            pressThirdButton(label) {
              if (options.dialogButtons.neutral.label !== label)
                throw new Error(`The dialog has no "${label}"`);
              resolve({ action: 'neutralButtonAction' });
            },
          };
        }),
    }));
  }
}

/** Android answers as its sheet opens. iOS answers when the sheet closes, and this one stays open. */
function mockTextSharing(handset: Handset): void {
  const share = async ({ message }: { message: string }): Promise<object> => {
    if (handset.broken.has('share')) throw new Error('Failed to open share dialog');
    handset.sharedTexts.push(message);
    return { action: 'sharedAction' };
  };
  jest.doMock('react-native/Libraries/Share/NativeShareModule', () => ({ share }));
  jest.doMock('react-native/Libraries/ActionSheetIOS/NativeActionSheetManager', () => ({
    showShareActionSheetWithOptions: (content: { message: string }, fail: (error: Error) => void) =>
      void share(content).catch(fail),
  }));
}

function connectReactNative(handset: Handset): void {
  const { AccessibilityInfo, AppState, BackHandler, Linking, NativeModules, Platform } =
    require('react-native') as typeof ReactNative;
  const addEventListener = (event: string, listener: () => void): object =>
    listenTo(handset, event, listener);
  Object.assign(AppState, { currentState: 'active', addEventListener });
  Object.assign(Linking, {
    addEventListener,
    getInitialURL: async () => handset.launchLink,
    openSettings: async () => void handset.requests.push('settings'),
  });
  if (IS_ANDROID)
    Object.defineProperty(Platform, 'Version', { value: handset.notifications.ANDROID_API_LEVEL });
  BackHandler.exitApp = () => void handset.requests.push('exit');
  AccessibilityInfo.announceForAccessibility = (text) => void handset.announcements.push(text);
  NativeModules.NotifeeApiModule = handset.isExpoGo ? undefined : handset.notifications;
  NativeModules.SourceCode.getConstants = () => ({ scriptURL: `http://${DEV_SERVER}/index.bundle` });
}

/** Puts the handset behind every native module that the app uses. The app's own services stay real. */
export function connectNativeModules(handset: Handset): void {
  mockStorage(handset);
  mockDocuments(handset);
  mockExpo(handset);
  mockViews();
  mockDialogs(handset);
  mockTextSharing(handset);
  connectReactNative(handset);
}
