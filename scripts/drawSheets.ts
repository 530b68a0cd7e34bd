// Usage: npm run sheets -- [the start of a name]...
import { runJobs } from './lib/sheets';
import { breakOpenSheets } from './sheets/breakOpen';

void runJobs({ ...breakOpenSheets }, process.argv.slice(2));
