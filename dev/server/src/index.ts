export * from './databases';
export * from './findChromium';
export * from './startDevServer';
export * from './testLearners';
