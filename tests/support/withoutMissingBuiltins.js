import { removeWhatHermesLacks } from './hermes';
import lacking from './hermesLacks.json';

removeWhatHermesLacks(lacking);
