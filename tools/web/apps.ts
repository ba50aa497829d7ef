export const WEB_APPS = ['phone', 'console'] as const;

export type WebApp = (typeof WEB_APPS)[number];
