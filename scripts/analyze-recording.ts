import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { estimateWaterLevel } from '@well/domain/acoustics';
import { decodeRecording } from '@well/domain/recordings';
import { formatRecordingReport } from './recording-report.ts';

const [filePath, ...extraArguments] = process.argv.slice(2);
if (filePath === undefined || extraArguments.length > 0) {
  console.error('Usage: npm run analyze-recording -- FILE');
  process.exit(2);
}

try {
  // npm runs scripts in the project root and stores the caller's directory in INIT_CWD.
  const bytes = await readFile(resolve(process.env.INIT_CWD ?? '.', filePath));
  const { samples, settings } = decodeRecording(bytes);
  console.log(formatRecordingReport(samples, settings, estimateWaterLevel(samples, settings)));
} catch (error) {
  console.error(`${filePath}: ${error instanceof Error ? error.message : String(error)}`);
  process.exitCode = 1;
}
