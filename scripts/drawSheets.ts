// Usage: npm run sheets -- [the start of a name]...
import { runJobs } from './lib/sheets';
import { breakOpenSheets } from './sheets/breakOpen';
import { cardSheets } from './sheets/card';
import { daySheets } from './sheets/day';
import { readmePictures } from './sheets/readme';
import { stepSheets } from './sheets/steps';

void runJobs(
    { ...breakOpenSheets, ...stepSheets, ...cardSheets, ...daySheets, ...readmePictures },
    process.argv.slice(2),
);
