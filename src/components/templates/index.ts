export * from './FormPage';
export * from './Frame';
export * from './ListPage';
export * from './Loaded';
export * from './Page';
export * from './QueryPage';
