jest.setTimeout(120_000);

if (globalThis.ENGINE === 'postgres' && !process.env.TEST_POSTGRES_URL) {
  const skipped = Object.assign((name, run) => it.skip(name, run), { each: it.skip.each });
  globalThis.test = skipped;
}
