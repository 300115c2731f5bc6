export * from './cleaning-text.ts';
export * from './disclaimer.ts';
export * from './format-count.ts';
export * from './measurement-text.ts';
export * from './service-event-text.ts';
export * from './well-text.ts';
