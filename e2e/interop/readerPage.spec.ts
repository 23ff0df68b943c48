import { launchWebKit } from '../support/browserEngine';
import { describeReaderPage } from '../support/describeReaderPage';

describeReaderPage(launchWebKit);
