import type { Subject } from '../core/subject';
import { importJob } from './import-job';
import { listImportProblems, previewImport, startImport } from './run-import';

export const imports: Subject = {
	handlers: { 'import.preview': previewImport, 'import.start': startImport, 'import.problems': listImportProblems },
	jobs: [importJob]
};
