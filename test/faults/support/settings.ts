import path from 'node:path';

/** A catalogue of three books starts quickly, and the faults would fill the output with errors. */
export const FAULT_SETTINGS = {
  CATALOGUE_FILE: path.join(__dirname, 'catalogue.jsonl'),
  LOG_LEVEL: 'silent',
};
