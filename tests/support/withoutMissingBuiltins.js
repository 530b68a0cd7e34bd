import { removeWhatHermesLacks } from './hermes';

removeWhatHermesLacks();
