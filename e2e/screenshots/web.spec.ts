import { declareWebStateTests } from '../support/webStates';

declareWebStateTests(({ name, captureScreen }) => captureScreen(name));
