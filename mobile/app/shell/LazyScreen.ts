// A phone's bundle is one file, so there is nothing to wait for.
export { default as LazyScreen } from './OtherScreen';
