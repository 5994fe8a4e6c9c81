export * from './actions';
export * from './clock';
export * from './feedServer';
export * from './lifecycle';
export * from './phone';
export * from './position';
export * from './queries';
export * from './records';
