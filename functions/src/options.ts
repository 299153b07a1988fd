import { setGlobalOptions } from 'firebase-functions/options';
import { FUNCTIONS_REGION } from '../../src/domain/workspace';

// Imported first: a function takes its options when it is defined.
setGlobalOptions({ region: FUNCTIONS_REGION, memory: '512MiB' });
