export { decodeRecording, encodeRecording } from './recording.ts';
export { encodeWav } from './wav.ts';
