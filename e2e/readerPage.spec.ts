import { launchChromium } from './support/browserEngine';
import { describeReaderPage } from './support/describeReaderPage';

describeReaderPage(launchChromium);
