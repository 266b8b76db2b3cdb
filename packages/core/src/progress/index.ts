export * from './calendar';
export * from './history';
export * from './milestones';
export * from './session-rules';
