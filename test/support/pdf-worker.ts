// Runs Chromium and pdf.js in a worker thread, outside of Jest's React Native module system.
import { runAsWorker } from 'synckit';
import { printPdf, readPdfPages } from './pdf.ts';

const COMMANDS = { printPdf, readPdfPages };

runAsWorker(async (command, parameter) => COMMANDS[command](parameter));
