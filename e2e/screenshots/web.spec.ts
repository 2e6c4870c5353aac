import { declareWebStateTests } from '../support/web/webStates';

declareWebStateTests(({ name, captureScreen }) => captureScreen(name));
