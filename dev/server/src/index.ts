export * from './databases';
export * from './findChromium';
export * from './SocketClient';
export * from './sparringOpponent';
export * from './spawnServer';
export * from './startDevServer';
export * from './testLearners';
