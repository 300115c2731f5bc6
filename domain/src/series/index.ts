export * from './downsample.ts';
