export * from './MenuGroup';
export * from './MenuRow';
export * from './RadioRow';
export * from './SwitchRow';
