import { writeFunctionsLockfile } from './build/functionsLockfile';
import { runScript } from './support/runScript';

runScript(async () => writeFunctionsLockfile());
